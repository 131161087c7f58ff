import { useNavigation } from '@react-navigation/native';
import Blend from 'lucide-react-native/icons/blend';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { SPACING } from '../../../components/theme/scales';
import { getCloseness } from '../../../modules/matching/getCloseness';
import { createMixtureDraft } from '../../../modules/projects/entryDrafts';
import { RecipeCard } from './RecipeCard';
import { ResultNote } from './ResultNote';
import { ResultRow } from './ResultRow';
import { useMixtureSuggestion } from './useMixtureSuggestion';

function Explanation({ reason, icon, paintName, children }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={t(`results.mix.${reason}.title`)}
      message={t(`results.mix.${reason}.message`, { name: paintName })}
      style={styles.state}
    >
      {children}
    </EmptyState>
  );
}

function RecipeList({ recipes, source, actions: { openPaint, addEntries } }) {
  const { t } = useTranslation();
  return (
    <>
      <ResultNote message={t('results.mix.introduction')} />
      <View style={styles.cards}>
        {recipes.map((recipe, index) => (
          <RecipeCard
            key={index}
            recipe={recipe}
            source={source}
            onOpenPaint={openPaint}
            onSave={addEntries && (() => addEntries([createMixtureDraft(source, recipe)]))}
          />
        ))}
      </View>
      <ResultNote message={t('results.accuracy')} />
    </>
  );
}

/** Recipes from the painter's own paints, or the reason that there are none. */
export function MixPanel({ source, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, progress, recipes, nearestMatch } = useMixtureSuggestion(source);

  switch (status) {
    case 'searching':
      return (
        <View>
          <LoadingState message={t('results.mix.searching')} progress={progress} />
        </View>
      );
    case 'notOpaque':
      return <Explanation reason="notOpaque" icon={Sparkles} />;
    case 'tooFewPaints':
      return (
        <Explanation reason="tooFewPaints" icon={Blend}>
          <Button label={t('results.addPaints')} onPress={() => navigation.navigate('AddPaint')} />
        </Explanation>
      );
    case 'noImprovement': {
      const isDistant = getCloseness(nearestMatch.deltaE) === 'approximate';
      return (
        <>
          <Explanation
            reason={isDistant ? 'outOfRange' : 'alreadyClose'}
            paintName={nearestMatch.paint.name}
          />
          <ResultRow match={nearestMatch} source={source} actions={actions} />
          <ResultNote message={t('results.accuracy')} />
        </>
      );
    }
    default:
      return <RecipeList recipes={recipes} source={source} actions={actions} />;
  }
}

const styles = StyleSheet.create({
  state: { flexGrow: 0 },
  cards: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
