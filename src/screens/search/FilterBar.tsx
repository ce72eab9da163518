import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Sheet } from '../../components/Sheet';
import { listOptions } from '../../domain/labels';
import type { SearchFilters } from '../../domain/search';
import { formatCount } from '../../domain/text';
import {
  FILTER_GROUPS,
  getSelectedValues,
  toggleFilterValue,
  type FilterGroup,
} from './filterGroups';

interface FilterBarProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
  resultCount: number;
}

export function FilterBar(props: FilterBarProps) {
  const { filters, onChange } = props;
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
      {FILTER_GROUPS.map((group) => (
        <FilterMenu key={group.key} group={group} {...props} />
      ))}
    </ChipRow>
  );
}

/** A chip that summarizes one group, and the sheet that edits it. */
function FilterMenu({
  group,
  filters,
  onChange,
  resultCount,
}: FilterBarProps & { group: FilterGroup }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = getSelectedValues(filters, group);
  const selectedLabels = selectedValues.map((value) => group.labels[value]);
  const [firstLabel = group.title, ...otherLabels] = selectedLabels;
  const closeSheet = () => setIsOpen(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        role="button"
        label={otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel}
        accessibilityLabel={[`${group.title} filter`, ...selectedLabels].join(', ')}
        trailingIcon="chevron-down"
        isSelected={selectedValues.length > 0}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        onClose={closeSheet}
        title={group.title}
        subtitle={group.hint}
        footer={
          <Button label={`Show ${formatCount(resultCount, 'session')}`} onPress={closeSheet} />
        }
      >
        <ChipRow isWrapping>
          {listOptions(group.labels).map(({ value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              isSelected={selectedValues.includes(value)}
              onPress={() => onChange(toggleFilterValue(filters, group, value))}
            />
          ))}
        </ChipRow>
      </Sheet>
    </>
  );
}
