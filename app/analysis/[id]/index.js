import { Redirect, useLocalSearchParams } from 'expo-router';

import { FinishedResult } from '../../../components/result/FinishedResult';
import { ResultFallback } from '../../../components/result/ResultFallback';
import { useAnalysis } from '../../../hooks/analyses';

// A link whose id is not a UUID gets invalid_request.
const NOT_FOUND_CODES = ['not_found', 'invalid_request'];

export default function ResultScreen() {
  const { id } = useLocalSearchParams();
  const analysisQuery = useAnalysis(id);
  const isNotFound = NOT_FOUND_CODES.includes(analysisQuery.error?.code);

  if (isNotFound || !analysisQuery.data) {
    return <ResultFallback query={analysisQuery} isNotFound={isNotFound} />;
  }
  if (analysisQuery.data.status !== 'done') {
    return <Redirect href={`/analysis/${id}/progress`} />;
  }
  return <FinishedResult key={id} analysisQuery={analysisQuery} />;
}
