import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OnboardingScreen } from '../../components/account/OnboardingScreen';
import { AppText, Button, ListGroup, ListRow, Mascot } from '../../components/common';
import { spacing } from '../../constants/theme';
import type { AuthRoutes } from '../../navigation/routes/onboardingRoutes';
import { defaultSettings } from '../../services/settings/accountSettings';

export function WelcomeScreen({ navigation }: StackScreenProps<AuthRoutes, 'Welcome'>): ReactElement {
  const footer = (
    <>
      <Button label="Create an account" onPress={() => navigation.navigate('CreateAccount')} />
      <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
    </>
  );

  return (
    <OnboardingScreen leading={null} footer={footer}>
      <View style={styles.hero}>
        <Mascot mascot={defaultSettings.mascot} size={176} hasBackdrop />
        <AppText role="heading" variant="screenTitle" isCentered style={styles.title}>
          Welcome to Sheaf
        </AppText>
        <AppText color="textSecondary" isCentered>
          A research notebook that fits in your pocket.
        </AppText>
      </View>
      <ListGroup>
        <ListRow
          icon="file-document-multiple-outline"
          title="Pages and databases"
          subtitle="Write, link and organise, even offline"
        />
        <ListRow
          icon="chart-line"
          tone="green"
          title="Market trackers"
          subtitle="Prices, filings and news beside your notes"
        />
        <ListRow
          icon="creation-outline"
          tone="violet"
          title="AI that knows your notes"
          subtitle="On this device, or with your own key"
        />
      </ListGroup>
    </OnboardingScreen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.lg },
});
