import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { logIn } from '../api-client';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/logins';
import { Row, Section, type SectionProps } from './controls';

export function LoginsSection({ device }: SectionProps): ReactElement {
  const signIn = useMutation({
    async mutationFn(email: string) {
      const { farrierId, token } = await logIn(device.network.apiUrl, email, TEST_PASSWORD);
      await device.credentials.write({ farrierId, token });
      location.reload();
    },
  });

  return (
    <Section title="Test logins">
      {Object.values(TEST_LOGINS).map(({ email, description }) => (
        <Row key={email} label={email} detail={description}>
          <button aria-label={`Use ${email}`} onClick={() => signIn.mutate(email)}>
            Use
          </button>
        </Row>
      ))}
      <Row detail={signIn.error?.message ?? `Password: ${TEST_PASSWORD}`} />
    </Section>
  );
}
