// Hermes lacks crypto.getRandomValues, which uuid calls.
import 'react-native-get-random-values';
