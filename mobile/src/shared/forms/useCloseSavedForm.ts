import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { postToast } from '../components';

/** Returns a function that confirms a save with a toast and closes the form. */
export function useCloseSavedForm(): (toastTitle?: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (toastTitle = t('saved')) => {
    postToast(toastTitle);
    navigation.goBack();
  };
}
