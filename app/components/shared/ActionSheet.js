import { View } from 'react-native';
import { afterModalCloses } from '../../utils/afterModalCloses';
import BottomSheet from './BottomSheet';
import useStyles from './BottomSheet.styles';
import { Row } from './Rows';

/** Closes itself, then runs the chosen action. Falsy actions are left out. */
export default function ActionSheet({ actions, ...sheet }) {
  const styles = useStyles();
  return (
    <BottomSheet {...sheet}>
      <View style={styles.actions}>
        {actions.filter(Boolean).map(({ label, onPress, ...row }) => (
          <Row
            key={label}
            title={label}
            right={null}
            onPress={() => {
              sheet.onClose();
              afterModalCloses(onPress);
            }}
            {...row}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
