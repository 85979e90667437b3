import { FORM_OPTIONS, Stack } from '@/navigation/navigators';
import { EditHighlightScreen } from '@/screens/highlights/EditHighlightScreen';
import { HighlightDetailScreen } from '@/screens/highlights/HighlightDetailScreen';
import { HighlightsScreen } from '@/screens/highlights/HighlightsScreen';
import { NewHighlightScreen } from '@/screens/highlights/NewHighlightScreen';

export const highlightScreens = (
  <>
    <Stack.Screen name="Highlights" component={HighlightsScreen} />
    <Stack.Screen name="NewHighlight" component={NewHighlightScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="EditHighlight" component={EditHighlightScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="HighlightDetail" component={HighlightDetailScreen} />
  </>
);
