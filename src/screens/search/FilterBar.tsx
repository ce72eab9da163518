import { memo, useState, type Dispatch, type SetStateAction } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Sheet } from '../../components/Sheet';
import type { SearchFilters } from '../../domain/search';
import { formatCount } from '../../domain/text';
import {
  FILTER_GROUPS,
  getSelectedValues,
  toggleFilterValue,
  type FilterGroup,
} from './filterGroups';

interface FilterProps {
  filters: SearchFilters;
  onChange: Dispatch<SetStateAction<SearchFilters>>;
}

/** A chip for each filter group, and the sheet that edits it. */
export function FilterBar({
  filters,
  onChange,
  resultCount,
}: FilterProps & { resultCount: number }) {
  const [openGroup, setOpenGroup] = useState<FilterGroup | null>(null);
  const closeSheet = () => setOpenGroup(null);
  return (
    <>
      <FilterChips filters={filters} onChange={onChange} onOpenGroup={setOpenGroup} />
      {FILTER_GROUPS.map((group) => (
        <Sheet
          key={group.key}
          isVisible={group === openGroup}
          onClose={closeSheet}
          title={group.title}
          subtitle={group.hint}
          footer={
            <Button label={`Show ${formatCount(resultCount, 'session')}`} onPress={closeSheet} />
          }
        >
          <ChipRow isWrapping>
            {Object.keys(group.labels).map((value) => (
              <FilterOption
                key={value}
                group={group}
                value={value}
                isSelected={getSelectedValues(filters, group).includes(value)}
                onChange={onChange}
              />
            ))}
          </ChipRow>
        </Sheet>
      ))}
    </>
  );
}

const FilterChips = memo(function FilterChips({
  filters,
  onChange,
  onOpenGroup,
}: FilterProps & { onOpenGroup: (group: FilterGroup) => void }) {
  function openGroup(group: FilterGroup) {
    Keyboard.dismiss();
    onOpenGroup(group);
  }

  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label="Quiet"
        accessibilityLabel="Quiet, no jumping"
        icon={filters.isQuiet ? 'moon' : 'moon-outline'}
        isSelected={filters.isQuiet}
        onPress={() => onChange({ ...filters, isQuiet: !filters.isQuiet })}
      />
      {FILTER_GROUPS.map((group) => {
        const labels = getSelectedValues(filters, group).map((value) => group.labels[value]);
        const [firstLabel = group.title, ...otherLabels] = labels;
        return (
          <Chip
            key={group.key}
            role="button"
            label={otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel}
            accessibilityLabel={[`${group.title} filter`, ...labels].join(', ')}
            trailingIcon="chevron-down"
            isSelected={labels.length > 0}
            onPress={() => openGroup(group)}
          />
        );
      })}
    </ChipRow>
  );
});

interface FilterOptionProps extends Pick<FilterProps, 'onChange'> {
  group: FilterGroup;
  value: string;
  isSelected: boolean;
}

const FilterOption = memo(function FilterOption({
  group,
  value,
  isSelected,
  onChange,
}: FilterOptionProps) {
  return (
    <Chip
      role="checkbox"
      label={group.labels[value] ?? value}
      isSelected={isSelected}
      onPress={() => onChange((filters) => toggleFilterValue(filters, group, value))}
    />
  );
});
