import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {displayName} from '../../../../app.json';
import {Gradient, Logo, Text} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useTheme} from '../../../theme/useTheme';
import {useStyles} from '../SignInScreen.styles';

/** Four cable spans that sag across the page. */
const CABLES_PATH =
  'M0 128Q180 200 390 104M0 174Q180 244 390 148M0 694Q180 770 390 665M0 750Q180 824 390 716';

export function AuthBackdrop({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, gradients} = useTheme();

  return (
    <View role="main" style={styles.page}>
      <Gradient colors={gradients.signIn} />
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 390 844"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}>
        <Path
          d={CABLES_PATH}
          fill="none"
          stroke={colors.onPrimary}
          strokeOpacity={0.18}
          strokeWidth={1.5}
        />
      </Svg>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}>
            <View style={styles.column}>
              <View style={styles.brand}>
                <Logo size={84} />
                <Text
                  role="heading"
                  aria-level={1}
                  variant="figure"
                  color="onPrimary"
                  style={styles.brandName}>
                  {displayName}
                </Text>
                <Text color="onPrimary" align="center">
                  {t('auth.tagline')}
                </Text>
              </View>
              {children}
            </View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
}
