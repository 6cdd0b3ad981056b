import { View } from 'react-native';
import { GearIcon, Icon, Text } from '../shared';
import useStyles from './Intro.styles';

const SHOWN_GEAR = ['board', 'kite', 'wing', 'foil'];

/** The picture and words above a sign-in step. */
export default function Intro({ icon, title, text }) {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View style={styles.tiles}>
        {icon ? (
          <View style={styles.tile}>
            <Icon name={icon} size={30} color="accent" />
          </View>
        ) : (
          SHOWN_GEAR.map(category => (
            <View key={category} style={styles.tile}>
              <GearIcon category={category} size={32} />
            </View>
          ))
        )}
      </View>
      <Text role="heading" aria-level={2} variant="title" center>
        {title}
      </Text>
      <Text color="muted" center>
        {text}
      </Text>
    </View>
  );
}
