import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroImage } from '../../components/HeroImage';
import { Logo } from '../../components/Logo';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useBottomInset } from '../../hooks/useBottomClearance';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

// The height that the text and the three actions need below the picture.
const CONTENT_HEIGHT = 346;
const MIN_HERO_RATIO = 0.36;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>) {
  const { height, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowScreen();
  const contentHeight = CONTENT_HEIGHT * Math.max(fontScale, 1) + useBottomInset();
  return (
    <ScrollScreen
      hero={
        <HeroImage
          illustration="motherAndBaby"
          heightRatio={Math.max(MIN_HERO_RATIO, 1 - contentHeight / height)}
        >
          <Logo />
        </HeroImage>
      }
      contentStyle={styles.content}
    >
      <View style={styles.group}>
        <AppText variant={isNarrow ? 'heading' : 'display'} role="heading" align="center">
          Feel strong at every stage&nbsp;of motherhood
        </AppText>
        <AppText color="muted" align="center">
          Coached sessions at home, from&nbsp;5&nbsp;minutes.
        </AppText>
      </View>
      <View style={styles.group}>
        <Button label="Create my account" onPress={() => navigation.navigate('SignUp')} />
        <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
        <Button
          label="Browse the sessions"
          variant="text"
          onPress={() => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-between', paddingTop: 0 },
  group: { gap: spacing.sm },
});
