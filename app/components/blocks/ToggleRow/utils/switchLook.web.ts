import './switchFocus.css';

// react-native-web's own prop; without it the thumb turns teal.
export const SWITCH_LOOK = {activeThumbColor: '#ffffff'};
