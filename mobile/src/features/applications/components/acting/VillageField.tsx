import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../../shared/components';
import { useDebouncedValue } from '../../../../shared/hooks';
import { useSearchActingVillagesQuery } from '../../services/actingEndpoints';

export function VillageField({ onChange }: { onChange(villageId: string): void }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useSearchActingVillagesQuery(useDebouncedValue(search));
  const options = (query.data?.items ?? []).map(({ id, name, parentName }) => ({
    value: id,
    label: name,
    description: parentName,
  }));
  return (
    <SelectField
      label={t('regionType.village')}
      value={null}
      options={options}
      query={query}
      onSearch={setSearch}
      onChange={onChange}
    />
  );
}
