export * from './choiceFields';
export * from './decimalInput';
export * from './DiscardGuard';
export * from './FormFailure';
export * from './formField';
export * from './FormScreen';
export * from './textFields';
export * from './useSchemaForm';
