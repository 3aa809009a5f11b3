// Hermes lacks crypto.getRandomValues, which uuid calls.
import 'react-native-get-random-values';
// Hermes cannot format a `longOffset` time zone name, which @date-fns/tz parses. The polyfill also needs Intl.Locale;
// its other prerequisites, Intl.getCanonicalLocales and Intl.NumberFormat, are built in.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
