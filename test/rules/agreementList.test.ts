import { listAgreementRows } from '../../src/rules/agreements/agreementList';
import type { Agreement } from '../../src/rules/records';
import { buildAgreement } from '../support/builders';

function listRowKeys(agreements: Agreement[]) {
  return listAgreementRows(agreements).map((row) =>
    row.type === 'heading' ? row.title : row.agreement.id,
  );
}

test('agreements in progress sort by deadline', () => {
  const agreements = [
    buildAgreement({ id: 'march', deadline: '2027-03-01' }),
    buildAgreement({ id: 'january', deadline: '2027-01-02' }),
  ];

  expect(listRowKeys(agreements)).toEqual(['In progress', 'january', 'march']);
});

test('finished agreements sort most recent first', () => {
  const agreements = [
    buildAgreement({ id: 'older', status: 'cancelled', confirmedAt: '2027-01-02T00:00:00.000Z' }),
    buildAgreement({
      id: 'newer',
      status: 'completed',
      confirmedAt: '2027-01-01T00:00:00.000Z',
      completedAt: '2027-01-03T00:00:00.000Z',
    }),
  ];

  expect(listRowKeys(agreements)).toEqual(['Finished', 'newer', 'older']);
});

test('agreements in progress precede finished ones', () => {
  const agreements = [
    buildAgreement({ id: 'ended', status: 'cancelled' }),
    buildAgreement({ id: 'open' }),
  ];

  expect(listRowKeys(agreements)).toEqual(['In progress', 'open', 'Finished', 'ended']);
});
