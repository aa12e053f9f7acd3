import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DEFAULT_SETTINGS, SORT_ORDERS } from '../../constants/choices.js';
import { EDGE } from '../../constants/designTokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useAppSettings } from '../../hooks/useJob.js';
import MenuPanel from '../MenuPanel.js';
import PillChip, { ChipRail } from '../PillChip.js';
import RoundButton from '../RoundButton.js';
import { SearchWell } from '../TextWell.js';

const FILTER_ICONS = { favorites: 'star', exclusions: 'eye-off' };
const SORT_ICONS = {
  updatedAt: 'time-outline',
  name: 'text-outline',
  createdAt: 'calendar-outline',
};

export default function ListControls({ search, onSearch }) {
  const t = useTranslator();
  const [{ lastSort, lastFilter }, update] = useAppSettings();
  const [sorting, setSorting] = useState(false);

  const sortItems = SORT_ORDERS.map((order) => {
    const [field, direction] = order.split(':');
    return {
      label: t(`sort.${field}.${direction}`),
      icon: SORT_ICONS[field],
      checked: order === lastSort,
      onPress: () => update({ lastSort: order }),
    };
  });

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <SearchWell
          label={t('projects.search')}
          clearLabel={t('projects.clearSearch')}
          value={search}
          style={styles.search}
          onChangeText={onSearch}
        />
        <RoundButton
          icon="swap-vertical"
          fill="well"
          label={t('sort.title')}
          onPress={() => {
            Keyboard.dismiss();
            setSorting(true);
          }}
        />
      </View>
      <ChipRail>
        <PillChip
          label={t('filters.all')}
          checked={!Object.values(lastFilter).includes(true)}
          onPress={() => update({ lastFilter: DEFAULT_SETTINGS.lastFilter })}
        />
        {Object.entries(FILTER_ICONS).map(([name, icon]) => (
          <PillChip
            key={name}
            icon={icon}
            label={t(`filters.${name}`)}
            checked={lastFilter[name]}
            onPress={() => update({ lastFilter: { ...lastFilter, [name]: !lastFilter[name] } })}
          />
        ))}
      </ChipRail>
      {sorting && (
        <MenuPanel title={t('sort.title')} items={sortItems} onClose={() => setSorting(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingHorizontal: EDGE },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  search: { flex: 1 },
});
