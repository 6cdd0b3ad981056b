import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip, ChipRow } from '../shared';

/**
 * One line of `chips`, given as Chip's props. A chosen one may lie beyond the screen's edge, so the
 * heading names them all, and the line scrolls to the first until the user takes over.
 */
export default function ChoiceRow({ label, chips }) {
  const { width } = useWindowDimensions();
  const line = useRef(null);
  const wasTapped = useRef(false);
  const chosen = chips.filter(chip => chip.selected);
  const names = chosen.map(chip => chip.label).join(', ');

  function reveal(chip, { x, width: chipWidth }) {
    if (chip === chosen[0] && !wasTapped.current && x + chipWidth > width) {
      line.current?.scrollTo({
        x: x - (width - chipWidth) / 2,
        animated: false,
      });
    }
  }

  return (
    <ChipRow label={names ? `${label}: ${names}` : label} scrollRef={line}>
      {chips.map(chip => (
        <Chip
          key={chip.label}
          {...chip}
          onLayout={event => reveal(chip, event.nativeEvent.layout)}
          onPress={() => {
            wasTapped.current = true;
            chip.onPress();
          }}
        />
      ))}
    </ChipRow>
  );
}
