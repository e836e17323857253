import { DateRangeFields } from './DateRangeFields';
import { FormFallback } from './FormFallback';
import { useCloseSavedForm } from './useCloseSavedForm';

export * from './choiceFields';
export * from './DateRangeFields';
export * from './decimalInput';
export * from './DiscardGuard';
export * from './FormFailure';
export * from './FormFallback';
export * from './formField';
export * from './FormScreen';
export * from './textFields';
export * from './useCloseSavedForm';
export * from './useSchemaForm';
