import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { AppText } from '../../src/components/ui/AppText';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { LinkRow } from '../../src/components/ui/LinkRow';
import { spacing } from '../../src/constants/theme';
import { createThemedStyles, ThemeProvider } from '../../src/context/ThemeContext';
import { testLoginPickerRef, type TestLogin } from './testLoginService';

const LOGIN_ROWS = [
  { login: 'worker', icon: 'hammer', label: 'Worker', description: 'Finds jobs in Chicago' },
  { login: 'employer', icon: 'home', label: 'Employer', description: 'Has jobs and applicants' },
  { login: 'new', icon: 'person-add', label: 'New user', description: 'Starts at onboarding' },
] as const;

interface LoginListProps {
  onPick: (login: TestLogin | null) => void;
}

export function TestLoginPicker(): ReactElement | null {
  const [request, setRequest] = useState<LoginListProps | null>(null);

  useImperativeHandle(testLoginPickerRef, () => ({
    pickLogin: () => new Promise((resolve) => setRequest({ onPick: resolve })),
  }));

  function handlePick(login: TestLogin | null): void {
    request?.onPick(login);
    setRequest(null);
  }

  if (!request) return null;

  return (
    <Modal transparent statusBarTranslucent onRequestClose={() => handlePick(null)}>
      <ThemeProvider>
        <LoginList onPick={handlePick} />
      </ThemeProvider>
    </Modal>
  );
}

function LoginList({ onPick }: LoginListProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.backdrop}>
      <Card>
        <AppText role="heading" variant="title">
          Test logins
        </AppText>
        <View>
          {LOGIN_ROWS.map(({ login, ...rowProps }) => (
            <LinkRow key={login} {...rowProps} onPress={() => onPick(login)} />
          ))}
        </View>
        <Button variant="outline" label="Cancel" onPress={() => onPick(null)} />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
}));
