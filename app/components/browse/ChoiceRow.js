import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip, ChipRow } from '../shared';

/**
 * One line of `chips`, given as Chip's props and an `id`. A chosen one may lie beyond the screen's edge, so the
 * heading names them all, and the line scrolls to the first until the user takes over.
 */
export default function ChoiceRow({ label, chips }) {
  const { width } = useWindowDimensions();
  const line = useRef(null);
  const wasTapped = useRef(false);
  const chosen = chips.filter(chip => chip.selected);
  const names = chosen.map(chip => chip.label).join(', ');

  function reveal(id, { x, width: chipWidth }) {
    if (id === chosen[0]?.id && !wasTapped.current && x + chipWidth > width) {
      line.current?.scrollTo({
        x: x - (width - chipWidth) / 2,
        animated: false,
      });
    }
  }

  return (
    <ChipRow label={names ? `${label}: ${names}` : label} scrollRef={line}>
      {chips.map(({ id, ...chip }) => (
        <Chip
          key={id}
          {...chip}
          onLayout={event => reveal(id, event.nativeEvent.layout)}
          onPress={() => {
            wasTapped.current = true;
            chip.onPress();
          }}
        />
      ))}
    </ChipRow>
  );
}
