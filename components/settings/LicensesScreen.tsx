import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import licenseList from '@/assets/generated/licenses.json';
import { Dialog } from '@/components/ui/Dialog';
import { Divider, Group, SectionLabel } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { Row, type RowProps } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { CONTENT_CREDITS, NATIVE_LIBRARIES } from '@/constants/credits';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import type { PackageLicense } from '@/types/licenses';

function LinkRow({ url, ...props }: RowProps & { url: string | null }): ReactElement {
  const { t } = useTranslation();
  const { mutate: openUrl } = useServiceMutation(({ system }, address: string) => system.openUrl(address), {
    getErrorMessage: () => t('settings.licenses.linkFailed'),
  });
  if (!url) return <Row {...props} />;
  return <Row role="link" trailing={<Icon name="external-link" size={18} />} onPress={() => openUrl(url)} {...props} />;
}

function Credits(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.credits}>
      <Group title={t('settings.licenses.content')}>
        {CONTENT_CREDITS.map(({ name, url }) => (
          <LinkRow
            key={name}
            title={t(`settings.licenses.credits.${name}.title`)}
            description={t(`settings.licenses.credits.${name}.description`)}
            url={url}
          />
        ))}
      </Group>
      <Group title={t('settings.licenses.nativeLibraries')}>
        {NATIVE_LIBRARIES.map(({ name, license, url }) => (
          <LinkRow key={name} title={name} value={license} url={url} />
        ))}
      </Group>
      <SectionLabel>{t('settings.licenses.packages')}</SectionLabel>
    </View>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openPackage, setOpenPackage] = useState<PackageLicense | null>(null);
  return (
    <Page title={t('settings.licenses.title')}>
      <FlashList
        data={licenseList.packages}
        keyExtractor={({ name, license }) => `${name} ${license}`}
        renderItem={({ item }) => <Row title={item.name} value={item.license} onPress={() => setOpenPackage(item)} />}
        ListHeaderComponent={Credits}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
      />
      {openPackage && (
        <Dialog
          title={openPackage.name}
          description={openPackage.copyright}
          dismissLabel={t('common.close')}
          onDismiss={() => setOpenPackage(null)}
        >
          <Text variant="secondary">
            {openPackage.textIndexes.map((index) => licenseList.texts[index]).join('\n\n') ||
              t('settings.licenses.withoutText', { license: openPackage.license })}
          </Text>
        </Dialog>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.cardGutter, paddingBottom: SPACING.headerGutter },
  credits: { gap: SPACING.md, paddingTop: SPACING.md },
});
