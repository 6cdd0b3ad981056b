// react-native-element-dropdown loads the whole of lodash for this one function.
export { default as debounce } from 'lodash/debounce';
