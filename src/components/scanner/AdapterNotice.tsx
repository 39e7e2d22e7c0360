import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column, ScrollContent, Text } from '../ui';
import { AdapterArtwork, type AdapterArtworkProps } from './AdapterArtwork';

export interface NoticeContent extends AdapterArtworkProps {
  title: string;
  message: string;
}

export function NoticeHeader({ title, message, ...artworkProps }: NoticeContent) {
  return (
    <Column align="center" gap="lg">
      <AdapterArtwork {...artworkProps} />
      <Column aria-live="polite" gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center" numberOfLines={3}>
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

/** A state of the connection that fills the screen. `children` are its buttons. */
export function AdapterNotice({ children, ...content }: NoticeContent & { children?: ReactNode }) {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <NoticeHeader {...content} />
      <Column align="center" gap="xs" style={styles.actions}>
        {children}
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  text: { width: '100%', maxWidth: 320, marginBottom: spacing.sm },
  // Reserves two buttons' height, so that the artwork stays in position from state to state.
  actions: { minHeight: 100 },
});
