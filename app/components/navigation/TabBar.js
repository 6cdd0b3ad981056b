import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useProfileBadge } from '../../hooks/useProfileBadge';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useUnreadTotal } from '../../hooks/useUnreadTotal';
import { Badge, Icon, Text, Touchable } from '../shared';
import useStyles from './TabBar.styles';

const TABS = {
  FeedTab: { icon: 'home', label: 'nav.feed' },
  Map: { icon: 'map', label: 'nav.map' },
  Messages: { icon: 'chatbubble-ellipses', label: 'nav.messages' },
  Profile: { icon: 'person', label: 'nav.profile' },
};

function Tab({ route, selected, count = 0, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { icon, label } = TABS[route.name];
  const color = selected ? 'accent' : 'muted';

  function press() {
    // A second tap on a tab takes its stack and its list back to the start.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!selected) {
      navigation.navigate(route.name);
    }
  }

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count ? t('nav.withNew', { tab: t(label), count }) : t(label)}
      onPress={press}
      style={styles.tab}
    >
      <Icon
        name={selected ? icon : `${icon}-outline`}
        size={23}
        color={color}
      />
      <Text
        variant="small"
        color={color}
        weight={selected ? '600' : '400'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {t(label)}
      </Text>
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const counts = { Messages: useUnreadTotal(), Profile: useProfileBadge() };
  const keyboardShown = useKeyboardShown();
  if (keyboardShown) {
    return null;
  }

  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      route={route}
      selected={index === state.index}
      count={counts[route.name]}
      navigation={navigation}
    />
  ));
  return (
    <View style={[styles.dock, { bottom: insets.bottom }]}>
      <View role="tablist" style={styles.bar}>
        {tabs.slice(0, 2)}
        <View style={styles.gap} />
        {tabs.slice(2)}
      </View>
      <Touchable
        aria-label={t('nav.post')}
        onPress={() => requireSignIn(() => navigation.navigate('PostForm'))}
        style={styles.post}
      >
        <Icon name="add" size={30} color="onFill" />
      </Touchable>
    </View>
  );
}
