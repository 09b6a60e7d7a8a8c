// Globals that Hermes lacks. Import this module first in every phone entry.
import 'expo'; // TextDecoder
import 'intl-pluralrules'; // Intl.PluralRules
import 'react-native-get-random-values'; // crypto.getRandomValues
