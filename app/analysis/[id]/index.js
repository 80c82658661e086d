import { Redirect, useLocalSearchParams } from 'expo-router';

import { FinishedResult } from '../../../components/result/FinishedResult';
import { ResultFallback } from '../../../components/result/ResultFallback';
import { useAnalysis } from '../../../hooks/analyses';
import { isAnalysisNotFound } from '../../../services/api/ApiError';

export default function ResultScreen() {
  const { id } = useLocalSearchParams();
  const analysisQuery = useAnalysis(id);
  const isNotFound = isAnalysisNotFound(analysisQuery.error);

  if (isNotFound || !analysisQuery.data) {
    return <ResultFallback query={analysisQuery} isNotFound={isNotFound} />;
  }
  if (analysisQuery.data.status !== 'done') {
    return <Redirect href={`/analysis/${id}/progress`} />;
  }
  return <FinishedResult key={id} analysisQuery={analysisQuery} />;
}
