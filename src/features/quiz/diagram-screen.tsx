import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { LockedScreen, NotFoundScreen } from '@/components/ui/message-screen';
import { goBack } from '@/components/ui/navigation';
import { HeaderBar, Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { getBankText } from '@/content/bank-loader';
import { findKnowledgeItem, listQuestions } from '@/content/catalog';
import { useAppSelector } from '@/hooks/use-store';
import { getTopicId, type KnowledgeItem, type Question } from '@/rules/content';
import { getScope, isUsable } from '@/rules/products';
import { selectUnlockedScopes } from '@/store/selectors';
import { clampZoom, ZoomableFigure } from './zoomable-figure';

const ZOOM_STEP = 1.5;

function listFigureOwners(figureId: string): (KnowledgeItem | Question)[] {
  const item = findKnowledgeItem(getTopicId(figureId));
  if (!item) return [];
  const questions = listQuestions(item.relatedQuestionIds).filter(
    (question) => getBankText().getQuestionBody(question).figureId === figureId,
  );
  return getBankText().getTopicBody(item.id).figureId === figureId ? [item, ...questions] : questions;
}

function DiagramViewer({ figureId }: { figureId: string }) {
  const { width, height } = useWindowDimensions();
  const [orientation, setOrientation] = useState<'all' | 'landscape' | 'portrait_up'>('all');
  const [zoom, setZoom] = useState(1);
  return (
    <Screen>
      <Stack.Screen options={{ orientation }} />
      <HeaderBar>
        <IconButton icon="close" label={COMMON_TEXT.close} onPress={goBack} />
        <Column fill />
        <IconButton
          icon="remove"
          label={QUIZ_TEXT.diagram.zoomOut}
          onPress={() => setZoom(clampZoom(zoom / ZOOM_STEP))}
        />
        <IconButton
          icon="add"
          label={QUIZ_TEXT.diagram.zoomIn}
          onPress={() => setZoom(clampZoom(zoom * ZOOM_STEP))}
        />
        {Platform.OS !== 'web' && (
          <IconButton
            icon="phone-landscape-outline"
            label={QUIZ_TEXT.diagram.rotate}
            onPress={() => setOrientation(width < height ? 'landscape' : 'portrait_up')}
          />
        )}
      </HeaderBar>
      <ZoomableFigure figure={getBankText().getFigure(figureId)} zoom={zoom} onZoomChange={setZoom} />
    </Screen>
  );
}

export function DiagramScreen() {
  const figureId = String(useLocalSearchParams().figureId);
  const scopes = useAppSelector(selectUnlockedScopes);
  const owners = listFigureOwners(figureId);
  if (owners.length === 0) return <NotFoundScreen />;
  if (!owners.some((owner) => isUsable(owner, scopes))) return <LockedScreen scope={getScope(owners[0])} />;
  return <DiagramViewer figureId={figureId} />;
}
