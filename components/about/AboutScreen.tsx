import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SCREEN_MARGIN } from '../../context/theme';
import { ABOUT_SECTIONS } from '../../src/data/about';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DetailHeader, Screen } from '../common/Screen';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <DetailHeader title="About" />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <Image source={require('../../assets/icon.png')} aria-hidden style={styles.icon} />
          <AppText variant="sheetTitle">Cellwright</AppText>
          <AppText variant="secondary">Version {Constants.expoConfig?.version}</AppText>
        </View>
        {ABOUT_SECTIONS.map(({ title, entries }) => (
          <View key={title} style={styles.section}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <Card style={styles.card}>
              {entries.map(([name, text]) => (
                <View key={name} accessible>
                  <AppText variant="label">{name}</AppText>
                  <AppText variant="secondary">{text}</AppText>
                </View>
              ))}
            </Card>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 620, alignSelf: 'center', padding: SCREEN_MARGIN, gap: 20 },
  identity: { alignItems: 'center' },
  icon: { width: 80, height: 80, marginBottom: 10, borderRadius: RADII.card },
  section: { gap: 8 },
  card: { padding: SCREEN_MARGIN, gap: 12 },
});
