import { useEffect, useState, type ReactElement } from 'react';
import { useLocalDay } from '@/queries/account-context';
import { appointmentQueries } from '@/queries/appointments';
import { useStoreQuery } from '@/queries/store-query';
import type { ScreenProps, StackParams } from '@/shared/navigation/routes';
import { Button, Sheet } from '@/shared/ui';
import { OfferContent } from './NextAppointmentOffer';

/** A sheet over the previous screen, shown after the last horse is logged. It closes when there is nothing to offer. */
export function NextAppointmentScreen({ navigation, route }: ScreenProps<'NextAppointment'>): ReactElement {
  const query = useStoreQuery(appointmentQueries.nextOffer(useLocalDay(), route.params.appointmentId));
  const offer = query.data;
  const [hasOpened, setHasOpened] = useState(false);
  const [isDeclined, setIsDeclined] = useState(false);
  const [formParams, setFormParams] = useState<StackParams['AppointmentForm']>();
  if (offer && !hasOpened) setHasOpened(true);

  const hasNothingToOffer = !hasOpened && !query.isPending && !query.isFetching;
  useEffect(() => {
    if (hasNothingToOffer) navigation.goBack();
  }, [hasNothingToOffer, navigation]);

  return (
    <Sheet
      isOpen={!!offer && !isDeclined && !formParams}
      title="Book the next appointment?"
      onClose={() => setIsDeclined(true)}
      onDismissed={() => (formParams ? navigation.replace('AppointmentForm', formParams) : navigation.goBack())}
      footer={<Button label="Not now" variant="text" onPress={() => setIsDeclined(true)} />}
    >
      {offer && <OfferContent key={offer.start} offer={offer} onChange={setFormParams} />}
    </Sheet>
  );
}
