import { screen } from '@testing-library/react-native';

import { openAnalysis, submitQuestion } from '../support/analysis-steps';

describe('acceptance check 6: analysis results', () => {
  it.each(['06:00', '13:52', '23:30'])(
    'gives three windows with a score, a rating and factors at %s',
    async (time) => {
      const { user } = await openAnalysis({ now: `2027-01-14T${time}:00+05:30` });

      await submitQuestion(user, 'Should I send this message today?', ['Communication', 'Today']);

      expect(screen.getAllByRole('button', { name: /^Plan this/ })).toHaveLength(3);
      expect(screen.getAllByText(/^(Supportive|Neutral) · \d+$/)).toHaveLength(3);
      expect(screen.getAllByRole('listitem', { name: /Starting score/ })).toHaveLength(3);
    },
  );
});
