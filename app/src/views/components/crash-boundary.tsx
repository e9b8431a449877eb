import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { reportCrash } from '~/lib/crash-reports';
import { space, themedStyles } from '~/lib/theme';
import { EmptyState } from './empty-state';
import { Text } from './text';

function CrashScreen({ onLeave }: { onLeave: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <SafeAreaView edges={['top']} style={styles.header}>
        <Text
          role="heading"
          aria-level={1}
          center
          size="title"
          color="onChrome"
          style={styles.title}
        >
          Live Topic Voting
        </Text>
      </SafeAreaView>
      <ScrollView style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('Something went wrong')}
          hint={t('Any vote that you have already cast is safe.')}
          action={{ label: t('Back to Home'), onPress: onLeave }}
        />
      </ScrollView>
    </>
  );
}

interface Props {
  /** `recovered` is true after a crash, when the app must not reopen the screen that caused it. */
  children: (recovered: boolean) => ReactNode;
  onRecover: () => void;
}

interface State {
  phase: 'running' | 'crashed' | 'recovered';
}

/** Reports an error thrown while rendering, and offers a way back in place of a blank screen. */
export class CrashBoundary extends Component<Props, State> {
  override state: State = { phase: 'running' };

  static getDerivedStateFromError(): State {
    return { phase: 'crashed' };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  private readonly recover = (): void => {
    this.props.onRecover();
    this.setState({ phase: 'recovered' });
  };

  override render(): ReactNode {
    const { phase } = this.state;
    if (phase === 'crashed') return <CrashScreen onLeave={this.recover} />;
    return this.props.children(phase === 'recovered');
  }
}

const useStyles = themedStyles((colors) => ({
  header: { backgroundColor: colors.chrome },
  title: { padding: space.lg },
  page: { backgroundColor: colors.page },
}));
