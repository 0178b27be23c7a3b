import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { gaps } from '@constants/theme';

/** A screen's few cards, scrolling. When `topNews` changes it returns to the top, where that news is shown. */
const CardStack = ({ topNews, children }) => {
  const scroller = useRef(null);
  const hasScrolled = useRef(false);
  const shownNews = useRef(topNews);
  useEffect(() => {
    if (shownNews.current !== topNews && hasScrolled.current) scroller.current.scrollTo({ y: 0 });
    shownNews.current = topNews;
  }, [topNews]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onScroll={() => (hasScrolled.current = true)}
      scrollEventThrottle={500}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { padding: gaps.usual, gap: gaps.snug },
});

export default CardStack;
