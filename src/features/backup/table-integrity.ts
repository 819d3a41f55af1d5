import { createInvalidRowError } from './backup-errors';
import type { TableName, TableRows } from './tables';

type Row<Name extends TableName> = TableRows[Name][number];

const PARENT_LABELS = { events: 'an event', claims: 'a claim', vehicles: 'a vehicle' };

function checkUniqueKey<Name extends TableName>(
  tables: TableRows,
  tableName: Name,
  getKey: (row: Row<Name>) => string,
): void {
  const seenKeys = new Set<string>();

  tables[tableName].forEach((row, rowIndex) => {
    const key = getKey(row);
    if (seenKeys.has(key)) {
      throw createInvalidRowError(tableName, rowIndex, 'is a duplicate');
    }
    seenKeys.add(key);
  });
}

function checkForeignKey<Name extends TableName>(
  tables: TableRows,
  tableName: Name,
  parentTableName: keyof typeof PARENT_LABELS,
  getParentId: (row: Row<Name>) => string | null,
): void {
  const parentIds = new Set(tables[parentTableName].map((parent) => parent.id));

  tables[tableName].forEach((row, rowIndex) => {
    const parentId = getParentId(row);
    if (parentId !== null && !parentIds.has(parentId)) {
      const userDetail = `refers to ${PARENT_LABELS[parentTableName]} that is missing`;
      throw createInvalidRowError(tableName, rowIndex, userDetail);
    }
  });
}

/** Mirrors the database's PRIMARY KEY, UNIQUE and FOREIGN KEY constraints. */
export function checkTableIntegrity(tables: TableRows): void {
  checkUniqueKey(tables, 'allowanceRates', (rate) => `${rate.countryCode} ${rate.effectiveFrom}`);
  checkUniqueKey(tables, 'rateTableInfo', (info) => String(info.id));
  checkUniqueKey(tables, 'customRates', (rate) => rate.countryCode);
  checkUniqueKey(tables, 'events', (event) => event.id);
  checkUniqueKey(tables, 'claims', (claim) => claim.id);
  checkUniqueKey(tables, 'receipts', (receipt) => receipt.id);
  checkUniqueKey(tables, 'receipts', (receipt) => receipt.fileName);
  checkUniqueKey(tables, 'vehicles', (vehicle) => vehicle.id);
  checkUniqueKey(tables, 'journeys', (journey) => journey.id);
  checkUniqueKey(tables, 'taxYearPayments', (payment) => payment.taxYear);

  checkForeignKey(tables, 'claims', 'events', (claim) => claim.eventId);
  checkForeignKey(tables, 'receipts', 'claims', (receipt) => receipt.claimId);
  checkForeignKey(tables, 'journeys', 'vehicles', (journey) => journey.vehicleId);
  checkForeignKey(tables, 'journeys', 'events', (journey) => journey.eventId);
}
