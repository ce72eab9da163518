import { addDays } from 'date-fns/addDays';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { formatShortDate } from '../../domain/dateFormats';
import { describeMembership, isSubscribed } from '../../domain/membership';
import { formatCount } from '../../domain/text';
import { useOfferQuery } from '../../hooks/useBilling';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { useEntitlementQuery } from '../../hooks/useEntitlement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useNow } from '../../hooks/useNow';
import { useOperatorLinks } from '../../hooks/useOperatorLinks';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { OfferCard } from './OfferCard';
import { PaywallActions } from './PaywallActions';
import { PaywallHero } from './PaywallHero';

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>) {
  const { data: entitlement } = useEntitlementQuery();
  const { data: catalogue } = useCatalogueQuery();
  const offer = useOfferQuery();
  const links = useOperatorLinks();
  const now = useNow();
  const isShort = useIsShortScreen();
  const hasLargeText = useHasLargeText();

  const isTrialOffered = entitlement?.isTrialAvailable ?? true;
  const trialDays = isTrialOffered ? offer.data?.trialDays : undefined;
  const membership = entitlement && !isTrialOffered ? describeMembership(entitlement) : null;
  const librarySize = catalogue
    ? `${formatCount(catalogue.sessions.length, 'session')} and ${formatCount(catalogue.programs.length, 'program')}`
    : 'Every session and every program';

  function getTitle() {
    if (trialDays) return `The whole studio,\nfree for ${trialDays} days`;
    return isSubscribed(entitlement)
      ? 'The whole studio\nis yours'
      : 'The whole studio,\nwhenever you like';
  }

  function dismiss() {
    if (route.params?.isOnboarding) navigation.popTo('Tabs', { screen: 'Search' });
    else navigation.goBack();
  }

  // With large text there is no picture, and the actions scroll: pinned, they would fill the screen.
  const actions = (
    <PaywallActions
      entitlement={entitlement}
      isTrialOffered={isTrialOffered}
      hasDivider={isShort && !hasLargeText}
    />
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          left={null}
          right={<IconButton icon="close" label="Close" variant="overlay" onPress={dismiss} />}
        />
      }
      hero={hasLargeText ? null : <PaywallHero title={getTitle()} />}
      footer={hasLargeText ? null : actions}
      contentStyle={[styles.content, isShort && styles.compactContent]}
    >
      {hasLargeText && (
        <AppText variant="title" role="heading">
          {getTitle()}
        </AppText>
      )}
      <View style={{ gap: isShort ? spacing.xs : spacing.sm }}>
        {[
          librarySize,
          'Pregnancy and postpartum, week by week',
          'No commitment, cancel at any time',
        ].map((benefit) => (
          <View key={benefit} style={styles.line}>
            <Icon name="checkmark-circle" size={isShort ? 18 : 22} color="accent" />
            <AppText variant={isShort ? 'caption' : 'body'} color="body" style={styles.lineText}>
              {benefit}
            </AppText>
          </View>
        ))}
      </View>
      <OfferCard
        offer={offer}
        detail={
          trialDays
            ? `Trial ends ${formatShortDate(addDays(now, trialDays))}`
            : 'Renews until you cancel'
        }
      />
      {membership ? (
        <Footnote
          icon="information-circle-outline"
          text={`${membership.title}\n${membership.detail}`}
        />
      ) : (
        <Footnote
          icon="notifications-outline"
          text="We’ll remind you 2 days before the trial ends. Nothing is charged unless you subscribe."
        />
      )}
      {hasLargeText && <View style={styles.inlineActions}>{actions}</View>}
      <View style={styles.legalLinks}>
        <Button label="Terms" variant="text" size="small" onPress={links.openTerms} />
        <Button label="Privacy" variant="text" size="small" onPress={links.openPrivacy} />
      </View>
    </ScrollScreen>
  );
}

function Footnote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color="muted" />
      <AppText variant="caption" style={styles.lineText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  compactContent: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lineText: { flex: 1 },
  inlineActions: { marginHorizontal: -spacing.gutter },
  legalLinks: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    marginTop: 'auto',
    marginBottom: -spacing.sm,
  },
});
