import {PropsWithChildren, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {createThemedStyles} from '../theme';
import {getRootCauseMessage} from '../utils/errors';
import {AppText} from './AppText';
import {EmptyState} from './EmptyState';

interface FailureViewProps extends PropsWithChildren {
  title: string;
  message: string;
  error: unknown;
}

/** Fills the window when the app cannot show its screens. The children are its buttons. */
export function FailureView({title, message, error, children}: FailureViewProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView style={styles.view} contentContainerStyle={styles.content}>
      <EmptyState illustration="alert-circle-outline" tone="error" title={title} message={message}>
        {children}
      </EmptyState>
      <AppText variant="caption" align="center" selectable numberOfLines={4}>
        Details: {getRootCauseMessage(error)}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  view: {backgroundColor: colors.background},
  content: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 48},
}));
