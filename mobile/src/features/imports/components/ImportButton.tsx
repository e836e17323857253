import { useNavigation } from '@react-navigation/native';
import type { ImportKind } from '@tapak/core/api/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, type ButtonAction } from '../../../shared/components';
import { useIsDesk } from '../../../shared/theme';

export function ImportButton({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const action = {
    icon: 'file-upload-outline',
    label: t('importFile'),
    onPress: () => navigation.navigate('Import', { kind }),
  } satisfies ButtonAction;
  return useIsDesk() ? (
    <Button variant="tonal" size="small" {...action} />
  ) : (
    <IconButton variant="filled" {...action} />
  );
}
