import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import App from '../App';
import type { Services } from '../src/services/Services';

interface DevAppProps {
  servicesPromise: Promise<Services>;
}

/** Phones require a root component synchronously, so this one waits for the seeded services. */
export default function DevApp({ servicesPromise }: DevAppProps): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    servicesPromise.then(setServices, (error: unknown) => {
      console.error(error);
      setErrorMessage(String(error));
      SplashScreen.hide();
    });
  }, [servicesPromise]);

  if (errorMessage)
    return (
      <Text role="alert" style={styles.error}>
        {errorMessage}
      </Text>
    );
  return services && <App services={services} />;
}

const styles = StyleSheet.create({
  error: { margin: 'auto', padding: 24, fontSize: 16 },
});
