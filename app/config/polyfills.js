// Loaded before everything else: Hermes has neither of these.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import './absoluteFillObject';
