import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { sizes } from '../../theme/tokens';
import ScrollBody from '../layout/ScrollBody';
import IntroCard from './IntroCard';
import { INTRO_CARDS } from './introCards';

interface Props {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

export default function IntroPager({ pageIndex, onPageChange }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const pageWidth = Math.min(useWindowDimensions().width, sizes.contentMaxWidth);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: pageIndex * pageWidth });
  }, [pageIndex, pageWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      // Browsers emit no momentum events, so a swipe there would not update `pageIndex`.
      scrollEnabled={Platform.OS !== 'web'}
      showsHorizontalScrollIndicator={false}
      onMomentumScrollEnd={({ nativeEvent }) =>
        onPageChange(Math.round(nativeEvent.contentOffset.x / pageWidth))
      }
    >
      {INTRO_CARDS.map((card, index) => (
        <View
          key={card.title}
          aria-hidden={index !== pageIndex}
          style={{ width: pageWidth, height: '100%' }}
        >
          <ScrollBody>
            <IntroCard {...card} />
          </ScrollBody>
        </View>
      ))}
    </ScrollView>
  );
}
