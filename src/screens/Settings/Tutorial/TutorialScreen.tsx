import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Card, Column, Row } from '../../../components/layout';
import { Screen, ScreenFooter, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/routes';
import { useLayout } from '../../../theme/useLayout';
import { MixIllustration, SeparationIllustration } from './trackIllustrations';
import { DetectionIllustration, DragIllustration, HarmonyIllustration } from './noteIllustrations';

const PAGES = [
  { name: 'detect', Illustration: DetectionIllustration },
  { name: 'drag', Illustration: DragIllustration },
  { name: 'harmony', Illustration: HarmonyIllustration },
  { name: 'separate', Illustration: SeparationIllustration },
  { name: 'mix', Illustration: MixIllustration },
] as const;

export function TutorialScreen({ navigation }: ScreenProps<'Tutorial'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { isNarrow, isShort } = useLayout();
  const pager = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;

  function showPage(index: number) {
    setPageIndex(index);
    pager.current?.scrollTo({ x: index * pageWidth, animated: false });
  }

  return (
    <Screen>
      <Header title={t('tutorial.title')} />
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
        onContentSizeChange={() => showPage(pageIndex)}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          setPageIndex(Math.round(contentOffset.x / layoutMeasurement.width))
        }
      >
        {PAGES.map(({ name, Illustration }, index) => (
          <Page key={name} aria-hidden={index !== pageIndex} style={{ width: pageWidth }}>
            <ScrollContent hasFooter>
              <PageContent $gap={isShort ? 14 : 28}>
                <Stage $padding={isShort ? '12px 0' : '48px 0'} $isCentered>
                  <Illustration scale={isNarrow ? 0.9 : 1.05} />
                </Stage>
                <Explanation $gap={8}>
                  <Text role="heading" variant={isShort ? 'title' : 'largeTitle'} align="center">
                    {t(`tutorial.${name}.title`)}
                  </Text>
                  <Text color="textSecondary" weight="regular" align="center">
                    {t(`tutorial.${name}.text`)}
                  </Text>
                </Explanation>
              </PageContent>
            </ScrollContent>
          </Page>
        ))}
      </ScrollView>
      <ScreenFooter>
        <Dots
          accessible
          role="img"
          aria-label={t('tutorial.position', { number: pageIndex + 1, total: PAGES.length })}
          $gap={6}
          $justify="center"
        >
          {PAGES.map(({ name }, index) => (
            <Dot key={name} $isCurrent={index === pageIndex} />
          ))}
        </Dots>
        <Row $gap={10}>
          {pageIndex > 0 && (
            <Button
              label={t('tutorial.previous')}
              isFlexible
              onPress={() => showPage(pageIndex - 1)}
            />
          )}
          <Button
            label={t(isLastPage ? 'common:done' : 'tutorial.next')}
            variant="filled"
            isFlexible
            onPress={isLastPage ? navigation.goBack : () => showPage(pageIndex + 1)}
          />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}

const Page = styled.View`
  height: 100%;
`;

const PageContent = styled(Column)`
  flex-grow: 1;
  align-self: center;
  justify-content: center;
  width: 100%;
  max-width: 420px;
`;

const Stage = styled(Card)`
  background-color: ${({ theme }) => theme.colors.background};
`;

/** The minimum height keeps the illustration in the same position on every page. */
const Explanation = styled(Column)`
  min-height: 150px;
  padding: 0 8px;
`;

const Dots = styled(Row)`
  padding-bottom: 8px;
`;

const Dot = styled.View<{ $isCurrent: boolean }>`
  width: ${({ $isCurrent }) => ($isCurrent ? 20 : 8)}px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme, $isCurrent }) => theme.colors[$isCurrent ? 'accent' : 'border']};
`;
