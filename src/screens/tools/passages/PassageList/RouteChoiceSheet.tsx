import { useState } from 'react';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import type { RouteChoice } from '../../../../domain/routeFiles/routeFile';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RouteThumbnail } from '../../shared/RouteThumbnail';

const PAGE_SIZE = 12;

interface RouteChoiceSheetProps {
  isVisible: boolean;
  choices: readonly RouteChoice[];
  /** Called after `onClose`. */
  onSelect(choice: RouteChoice): void;
  onClose(): void;
}

export function RouteChoiceSheet({ isVisible, choices, onSelect, onClose }: RouteChoiceSheetProps) {
  const { t } = useTranslation(['routeFiles', 'passages']);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  function formatName({ name, part }: RouteChoice, index: number): string {
    if (part === undefined) return name || t('choice.unnamed', { number: index + 1 });
    const partName = part === 'joined' ? t('choice.joined') : t('choice.part', { number: part });
    return name ? `${name} · ${partName}` : partName;
  }

  return (
    <BottomSheet isVisible={isVisible} title={t('choice.title')} onClose={onClose}>
      <AppText variant="label" weight="regular" color="muted">
        {t(choices.some(({ part }) => part) ? 'choice.gaps' : 'error.multiple_routes')}
      </AppText>
      <ListGroup>
        {choices.slice(0, shownCount).map((choice, index) => {
          const waypoints = choice.result.ok ? choice.result.value.waypoints : [];
          return (
            <ListRow
              key={index}
              leading={<RouteThumbnail waypoints={waypoints} />}
              title={formatName(choice, index)}
              subtitle={
                choice.result.ok
                  ? t('passages:waypointCount', { count: waypoints.length })
                  : t('choice.invalid')
              }
              onPress={() => {
                onClose();
                onSelect(choice);
              }}
            />
          );
        })}
      </ListGroup>
      {choices.length > shownCount && (
        <Button
          label={t('choice.more')}
          variant="text"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </BottomSheet>
  );
}
