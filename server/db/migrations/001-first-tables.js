import { sql } from 'kysely';

// Only what SQLite and PostgreSQL share: times are bigint milliseconds, dates and JSON are text,
// booleans are integers. Columns are "name type", with "?" after a type that may be null.
const OWNED = ['id key', 'cleanerId owner'];

const TABLES = {
  cleaners: [
    ...['id key', 'authUserId text', 'email text', 'status text', 'onboardingStep integer', 'timeZone text'],
    ...[
      'displayName text',
      'bio text',
      'phone text',
      'photoId text?',
      'ratingSum integer',
      'ratingCount integer',
    ],
    ...[
      'payoutAccountId text?',
      'payoutReady integer',
      'ledgerTotal bigint',
      'turns bigint',
      'createdAt bigint',
    ],
  ],
  signInCodes: [
    'email key',
    'codeHash text?',
    'expiresAt bigint',
    'tries integer',
    'sent integer',
    'windowEndsAt bigint',
  ],
  sessions: ['refreshHash key', 'cleanerId owner', 'expiresAt bigint'],
  accessTokens: ['hash key', 'refreshHash text', 'cleanerId owner', 'expiresAt bigint'],
  photos: [...OWNED, 'image bytes'],
  packages: [
    ...[
      ...OWNED,
      'name text',
      'baseFee integer',
      'perBedroom integer',
      'perBathroom integer',
      'perKitchen integer',
    ],
    ...['minutesPerRoom integer', 'active integer', 'sortOrder integer'],
  ],
  extras: [...OWNED, 'name text', 'price integer', 'active integer', 'sortOrder integer'],
  discounts: [...OWNED, 'frequency text', 'percent integer'],
  areas: [...OWNED, 'label text', 'lat real', 'lng real', 'radiusKm real', 'sortOrder integer'],
  availability: [...OWNED, 'weekday integer', 'startMin integer', 'endMin integer'],
  blockedDates: [...OWNED, 'date text', 'sortOrder integer'],
  jobs: [
    ...[...OWNED, 'customerId text', 'customerFirstName text', 'contactCode text', 'version integer'],
    ...['startAt bigint', 'durationMin integer', 'utcOffsetMin integer', 'listedAt bigint'],
    ...['address text', 'suburb text', 'lat real', 'lng real', 'distanceKm real'],
    ...['bedrooms integer', 'bathrooms integer', 'kitchens integer', 'recurrence text', 'notes text'],
    ...['packageId text', 'packageSnapshot text', 'extras text', 'currency text'],
    ...['subtotal integer', 'discount integer', 'total integer', 'platformFee integer', 'payout integer'],
    ...['status text', 'declineReason text?', 'completionNote text?', 'createdAt bigint', 'expiresAt bigint'],
    ...[
      'startedAt bigint?',
      'completedAt bigint?',
      'cancelledAt bigint?',
      'dismissedAt bigint?',
      'syncedAt bigint?',
    ],
    ...['paymentStatus text?', 'holdKey text?', 'captureAttempt integer', 'captureDueAt bigint?'],
  ],
  jobActions: [
    ...[
      'cleanerId owner',
      'actionId text',
      'jobId text',
      'fingerprint text',
      'kind text',
      'at bigint',
      'note text?',
    ],
    ...['outcome text', 'code text?', 'message text?', 'turn bigint', 'position integer'],
  ],
  looseHolds: ['holdKey key', 'cleanerId owner', 'releaseAt bigint'],
  reviews: [...OWNED, 'jobId text', 'rating integer', 'text text', 'createdAt bigint'],
  ledger: [
    ...[...OWNED, 'jobId text?', 'withdrawalId text?', 'type text', 'amount integer'],
    ...['availableAt bigint', 'createdAt bigint'],
  ],
  withdrawals: [
    ...[
      ...OWNED,
      'actionId text',
      'amount integer',
      'status text',
      'providerRef text?',
      'failureReason text?',
    ],
    ...['createdAt bigint', 'checkAt bigint?'],
  ],
  notices: [...OWNED, 'jobId text', 'kind text', 'turn bigint', 'createdAt bigint'],
  deviceTokens: [...OWNED, 'platform text', 'token text', 'createdAt bigint'],
  sandboxRecords: [
    'key key',
    'kind text',
    'subject text',
    'amount integer',
    'status text',
    'createdAt bigint',
  ],
};

const INDEXES = [
  { on: 'cleaners', columns: ['email'], unique: true },
  { on: 'signInCodes', columns: ['windowEndsAt'] },
  { on: 'sessions', columns: ['expiresAt'] },
  { on: 'accessTokens', columns: ['refreshHash'] },
  { on: 'accessTokens', columns: ['expiresAt'] },
  ...['photos', 'packages', 'extras', 'areas', 'availability'].map((on) => ({ on, columns: ['cleanerId'] })),
  { on: 'cleaners', columns: ['status', 'createdAt', 'id'] },
  { on: 'discounts', columns: ['cleanerId', 'frequency'], unique: true },
  { on: 'blockedDates', columns: ['cleanerId', 'date'], unique: true },
  { on: 'jobs', columns: ['cleanerId', 'status', 'listedAt', 'id'], where: sql`"dismissedAt" is null` },
  { on: 'jobs', columns: ['expiresAt'], where: sql`status = 'requested'` },
  { on: 'jobs', columns: ['captureDueAt'], where: sql`"captureDueAt" is not null` },
  { on: 'jobs', columns: ['cleanerId', 'captureDueAt'], where: sql`"captureDueAt" is not null` },
  { on: 'jobActions', columns: ['cleanerId', 'actionId'], unique: true },
  { on: 'jobActions', columns: ['jobId'] },
  { on: 'looseHolds', columns: ['releaseAt'] },
  { on: 'reviews', columns: ['jobId'], unique: true },
  { on: 'reviews', columns: ['cleanerId', 'createdAt', 'id'] },
  // A job earns once; a withdrawal is debited once and returned at most once.
  { on: 'ledger', columns: ['jobId'], unique: true },
  { on: 'ledger', columns: ['withdrawalId', 'type'], unique: true },
  { on: 'ledger', columns: ['cleanerId', 'availableAt', 'type', 'amount'] },
  { on: 'ledger', columns: ['cleanerId', 'createdAt', 'id'] },
  { on: 'withdrawals', columns: ['cleanerId', 'actionId'], unique: true },
  {
    on: 'withdrawals',
    columns: ['cleanerId'],
    unique: true,
    where: sql`status in ('requested', 'processing')`,
  },
  { on: 'withdrawals', columns: ['cleanerId', 'createdAt', 'id'] },
  { on: 'withdrawals', columns: ['checkAt'], where: sql`"checkAt" is not null` },
  { on: 'notices', columns: ['cleanerId', 'turn', 'id'] },
  { on: 'notices', columns: ['createdAt'] },
  { on: 'deviceTokens', columns: ['token'], unique: true },
  { on: 'deviceTokens', columns: ['cleanerId'] },
];

export const createFirstTables = async (db, engine) => {
  const sqlTypes = {
    key: 'text',
    owner: 'text',
    real: 'double precision',
    bytes: engine === 'sqlite' ? 'blob' : 'bytea',
  };
  const withColumn = (table, column) => {
    const [, name, type, nullable] = column.match(/^(\w+) (\w+)(\?)?$/);
    return table.addColumn(name, sqlTypes[type] ?? type, (definition) => {
      if (type === 'key') return definition.notNull().primaryKey();
      if (type === 'owner') return definition.notNull().references('cleaners.id');
      return nullable ? definition : definition.notNull();
    });
  };
  for (const [name, columns] of Object.entries(TABLES)) {
    await columns.reduce(withColumn, db.schema.createTable(name)).execute();
  }
  for (const { on, columns, unique, where } of INDEXES) {
    let index = db.schema
      .createIndex([on, ...columns].join('_'))
      .on(on)
      .columns(columns);
    if (unique) index = index.unique();
    if (where) index = index.where(where);
    await index.execute();
  }
};
