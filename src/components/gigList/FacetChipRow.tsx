import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import type { IconName } from '../ui/GlyphIcon';
import type { Option } from '../ui/options';
import ChipRow from './ChipRow';
import FacetChip from './FacetChip';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  counts: Readonly<Record<Value, number>>;
  icons?: Record<Value, IconName>;
  selectedValues: readonly Value[];
  onChange: (selectedValues: readonly Value[]) => void;
}

/** A multiple choice with result counts. The most recently selected chip scrolls into view. */
export default function FacetChipRow<Value extends string>({
  label,
  options,
  counts,
  icons,
  selectedValues,
  onChange,
}: Props<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastSelectedRef = useRef<View>(null);
  const lastSelectedValue = selectedValues.at(-1);
  const { width: windowWidth } = useWindowDimensions();

  useEffect(() => {
    if (!contentRef.current) return;
    lastSelectedRef.current?.measureLayout(contentRef.current, (left, _top, width) => {
      scrollRef.current?.scrollTo({ x: Math.max(0, left + (width - windowWidth) / 2) });
    });
  }, [lastSelectedValue, windowWidth]);

  const toggleValue = useCallback(
    (value: Value) =>
      onChange(
        selectedValues.includes(value)
          ? selectedValues.filter((selectedValue) => selectedValue !== value)
          : [...selectedValues, value],
      ),
    [selectedValues, onChange],
  );

  return (
    <ChipRow label={label} scrollRef={scrollRef} contentRef={contentRef}>
      {options.map((option) => (
        <View
          key={option.value}
          ref={option.value === lastSelectedValue ? lastSelectedRef : undefined}
          collapsable={false}
        >
          <FacetChip
            {...option}
            count={counts[option.value]}
            icon={icons?.[option.value]}
            isSelected={selectedValues.includes(option.value)}
            onToggle={toggleValue}
          />
        </View>
      ))}
    </ChipRow>
  );
}
