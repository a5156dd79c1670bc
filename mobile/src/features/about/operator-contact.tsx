import MailIcon from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useClientConfig } from '../../api/client-config.ts';
import { Button } from '../../ui/button.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';

export function OperatorContact({ title }: { title: string }): ReactNode {
  const operator = useClientConfig()?.operator;
  if (!operator) return null;
  return (
    <Section title={title} isCompact>
      <Text color="muted">{operator.name}</Text>
      <Button
        label={operator.email}
        href={`mailto:${operator.email}`}
        icon={MailIcon}
        variant="text"
        style={styles.link}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginVertical: -SPACE.md } });
