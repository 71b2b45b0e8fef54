import { countBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { describeSetup } from '@/components/pages/looms/density';
import { SettingsList } from '@/components/pages/settings/SettingsList';
import { EditStyleSheet } from '@/components/pages/styles/EditStyleSheet';
import { useStylesQuery } from '@/components/pages/styles/services/api';
import type { ScreenProps } from '@/constants/routes';
import { useStyles } from '@/services/floor/hooks';
import { selectLooms } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

export const StylesScreen = ({ navigation }: ScreenProps<'Styles'>) => {
  const { t } = useTranslation();
  const loomCounts = countBy(useAppSelector(selectLooms), ({ styleId }) => styleId ?? '');

  return (
    <SettingsList
      title={t('styles.title')}
      icon="texture"
      addLabel={t('styles.add')}
      empty={{ title: t('styles.empty'), message: t('styles.emptyHint') }}
      query={useStylesQuery()}
      header={
        useStyles().length > 0 && (
          <Button
            label={t('styles.change')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('ChangeStyle', {})}
          />
        )
      }
      describe={(style) => ({
        title: style.name,
        subtitle: joinFacts(
          describeSetup(style),
          t('units.looms', { count: loomCounts[style.id] ?? 0 }),
        ),
        outOfUse: !style.active && t('settings.retired'),
      })}
      renderSheet={(style, onClose) => <EditStyleSheet style={style} onClose={onClose} />}
    />
  );
};
