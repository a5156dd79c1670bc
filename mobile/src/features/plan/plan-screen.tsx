import { convertToCents } from '@aste/domain/costs/cents';
import { getLowestOfferCents } from '@aste/domain/costs/offer';
import { buildPlan, isOpenForOffers, PLAN_STEPS } from '@aste/domain/plan';
import type { Property } from '@aste/domain/property';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClock } from '../../clock/use-clock.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Notice } from '../../ui/notice.tsx';
import { PageScreen } from '../../ui/page-screen.tsx';
import { PageSkeleton } from '../../ui/page-skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { LotNotices } from '../costs/lot-notices.tsx';
import { useMoneyFormats } from '../costs/use-money-formats.ts';
import { useAreFavouritesLoading } from '../favourites/use-are-favourites-loading.ts';
import { useFavourite } from '../favourites/use-favourites.ts';
import { formatLotSubtitle, LotPage } from '../lot/lot-page.tsx';
import { CalendarButton } from '../property/calendar-button.tsx';
import { StepRow } from './step-row.tsx';
import { planTexts } from './texts.ts';
import { usePlanTicks } from './use-plan-ticks.ts';
import { useStepHints } from './use-step-hints.ts';

export function PlanScreen(): ReactNode {
  const { t } = useTexts(planTexts);
  return <LotPage title={t('title')} Content={Plan} />;
}

function Plan({ lot }: { lot: Property }) {
  const { t } = useTexts(planTexts);
  const { formatAmount } = useMoneyFormats();
  const { ticks, toggleStep, errorText } = usePlanTicks(lot.id);
  const isOpen = useClock((nowMs) => isOpenForOffers(lot, nowMs));
  const nextStep = isOpen ? PLAN_STEPS.find((step) => !ticks[step]) : undefined;

  const limitEur = useFavourite(lot.id)?.offer_limit_eur;
  const limitCents = limitEur ? convertToCents(limitEur) : null;
  const lowestCents = getLowestOfferCents(lot);
  // The written offer is the base, or less if the limit demands it. The rest of the limit is for raises.
  const offerCents = Math.max(lowestCents, Math.min(convertToCents(lot.starting_price_eur), limitCents ?? Infinity));
  const describeStep = useStepHints(lot, offerCents);
  if (useAreFavouritesLoading()) return <PageSkeleton title={t('title')} subtitle={formatLotSubtitle(lot)} />;

  const footer = (isOpen || errorText !== undefined) && (
    <>
      {errorText && <FieldError message={errorText} />}
      {isOpen && <CalendarButton lot={lot} isPrimary />}
    </>
  );

  return (
    <PageScreen title={t('title')} subtitle={formatLotSubtitle(lot)} footer={footer}>
      <LotNotices lot={lot} />
      {isOpen && lot.offer_deadline_at === null && <UnknownDeadline lot={lot} />}
      {limitCents !== null && limitCents < lowestCents && (
        <Notice
          isWarning
          title={t('limitTooLow')}
          message={t('limitTooLowHint', { amount: formatAmount(lowestCents) })}
        />
      )}
      <View>
        <Progress lotId={lot.id} doneCount={PLAN_STEPS.filter((step) => ticks[step]).length} limitCents={limitCents} />
        {buildPlan(lot).map(({ step, ...schedule }) => (
          <StepRow
            key={step}
            step={step}
            {...schedule}
            hint={describeStep(step)}
            isDone={ticks[step] === true}
            isNext={step === nextStep}
            onToggle={() => toggleStep(step)}
          />
        ))}
      </View>
      <View style={layoutStyles.row}>
        <Icon source={LandmarkIcon} size={16} color="brand" />
        <Text variant="caption" weight="regular" color="muted" style={layoutStyles.fill}>
          {t('legend')}
        </Text>
      </View>
      <Notice isWarning title={t('forfeit')} message={t('forfeitHint')} />
    </PageScreen>
  );
}

function Progress({ lotId, doneCount, limitCents }: { lotId: string; doneCount: number; limitCents: number | null }) {
  const { t } = useTexts(planTexts);
  const styles = useStyles();
  const { formatAmount } = useMoneyFormats();
  return (
    <View style={styles.progress}>
      <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
        <Text role="heading" aria-level={2} variant="section">
          {t('progress', { count: doneCount, total: PLAN_STEPS.length })}
        </Text>
        <Button
          label={limitCents === null ? t('setLimit') : t('limit', { amount: formatAmount(limitCents) })}
          variant="text"
          trailingIcon={ChevronRightIcon}
          href={`/costs/${lotId}?tab=highestOffer`}
        />
      </View>
      <View style={styles.segments}>
        {PLAN_STEPS.map((step, index) => (
          <View key={step} style={[styles.segment, index < doneCount && styles.doneSegment]} />
        ))}
      </View>
    </View>
  );
}

function UnknownDeadline({ lot }: { lot: Property }) {
  const { t } = useTexts(planTexts);
  const noticeUrl = lot.documents.find((document) => document.kind === 'notice')?.url;
  const href = noticeUrl ?? lot.official_url;
  return (
    <>
      <Notice isWarning title={t('unknownDeadline')} message={t('unknownDeadlineHint')} />
      {href && (
        <Button
          label={t(noticeUrl ? 'openNotice' : 'openListing')}
          variant="outlined"
          trailingIcon={ExternalLinkIcon}
          href={href}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  progress: { marginTop: -SPACE.md, marginBottom: SPACE.md },
  segments: { flexDirection: 'row', gap: SPACE.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.sunken },
  doneSegment: { backgroundColor: colors.brand },
}));
