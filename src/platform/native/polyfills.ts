// uuid needs crypto.getRandomValues. React Native's own URL does not validate or normalize addresses.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
