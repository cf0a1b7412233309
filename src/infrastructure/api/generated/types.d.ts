// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/catalog/parts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Parts
     * @description Return the changes since `revision` or `updatedAfter`.
     *
     *     Without either, or with a revision that this server never had, return the whole catalog.
     */
    get: operations['listParts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Check Health
     * @description Succeed when the database answers and holds a readable catalog.
     */
    get: operations['checkHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** CasePart */
    CasePart: {
      /** Id */
      id: string;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      category: 'case';
      /** Name */
      name: string;
      /** Maker */
      maker: string;
      /**
       * Model
       * @description The maker's part number.
       */
      model: string | null;
      color: components['schemas']['Color'] | null;
      /** Pricejpy */
      priceJpy: number | null;
      /** Pricedate */
      priceDate: string | null;
      /** Perfscore */
      perfScore: number | null;
      /** Amazonurl */
      amazonUrl: string | null;
      /** Rakutenurl */
      rakutenUrl: string | null;
      specs: components['schemas']['CaseSpecs'];
      /**
       * Iscrosschecked
       * @description Whether a second source confirms the figures that decide a fit.
       * @default false
       */
      isCrossChecked: boolean;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** CaseSpecs */
    CaseSpecs: {
      /** Supportedformfactors */
      supportedFormFactors: components['schemas']['MotherboardFormFactor'][];
      /** Maxgpulengthmm */
      maxGpuLengthMm: number;
      /** Maxcoolerheightmm */
      maxCoolerHeightMm: number | null;
      /** Radiatorsizesmm */
      radiatorSizesMm: number[] | null;
      /** Psuformfactors */
      psuFormFactors: components['schemas']['PsuFormFactor'][] | null;
      /** Expansionslotcount */
      expansionSlotCount: number | null;
    };
    /** CatalogResponse */
    CatalogResponse: {
      /**
       * Version
       * @description Increases with every change to the catalog.
       */
      version: number;
      /**
       * Revision
       * @description An opaque id of the catalog's state.
       */
      revision: string;
      /**
       * Isfull
       * @description Whether this is the whole catalog, which replaces the client's.
       */
      isFull: boolean;
      /** Removedids */
      removedIds: string[];
      /** Parts */
      parts: components['schemas']['Part'][];
    };
    /**
     * Color
     * @enum {string}
     */
    Color: 'black' | 'white' | 'other';
    /** CoolerPart */
    CoolerPart: {
      /** Id */
      id: string;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      category: 'cooler';
      /** Name */
      name: string;
      /** Maker */
      maker: string;
      /**
       * Model
       * @description The maker's part number.
       */
      model: string | null;
      color: components['schemas']['Color'] | null;
      /** Pricejpy */
      priceJpy: number | null;
      /** Pricedate */
      priceDate: string | null;
      /** Perfscore */
      perfScore: number | null;
      /** Amazonurl */
      amazonUrl: string | null;
      /** Rakutenurl */
      rakutenUrl: string | null;
      specs: components['schemas']['CoolerSpecs'];
      /**
       * Iscrosschecked
       * @description Whether a second source confirms the figures that decide a fit.
       * @default false
       */
      isCrossChecked: boolean;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** CoolerSpecs */
    CoolerSpecs: {
      /** Sockets */
      sockets: string[];
      /** Maxtdpw */
      maxTdpW: number;
      type: components['schemas']['CoolerType'];
      /** Heightmm */
      heightMm: number | null;
      /** Radiatorsizemm */
      radiatorSizeMm: number | null;
      /**
       * Istdpestimated
       * @description Whether maxTdpW is Kumiki's estimate instead of the maker's.
       */
      isTdpEstimated: boolean;
    };
    /**
     * CoolerType
     * @enum {string}
     */
    CoolerType: 'air' | 'AIO';
    /** CpuPart */
    CpuPart: {
      /** Id */
      id: string;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      category: 'cpu';
      /** Name */
      name: string;
      /** Maker */
      maker: string;
      /**
       * Model
       * @description The maker's part number.
       */
      model: string | null;
      color: components['schemas']['Color'] | null;
      /** Pricejpy */
      priceJpy: number | null;
      /** Pricedate */
      priceDate: string | null;
      /** Perfscore */
      perfScore: number | null;
      /** Amazonurl */
      amazonUrl: string | null;
      /** Rakutenurl */
      rakutenUrl: string | null;
      specs: components['schemas']['CpuSpecs'];
      /**
       * Iscrosschecked
       * @description Whether a second source confirms the figures that decide a fit.
       * @default false
       */
      isCrossChecked: boolean;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** CpuSpecs */
    CpuSpecs: {
      /** Socket */
      socket: string;
      /** Cores */
      cores: number;
      /** Threads */
      threads: number;
      /** Tdpw */
      tdpW: number;
      /** Memorytypes */
      memoryTypes: components['schemas']['MemoryType'][];
      /** Hasigpu */
      hasIgpu: boolean;
      /** Includescooler */
      includesCooler: boolean | null;
      /** Maxpowerw */
      maxPowerW: number | null;
      /** Boostclockmhz */
      boostClockMhz: number | null;
      /** Generation */
      generation: string;
      /** Multicorescore */
      multiCoreScore: number | null;
    };
    /** GpuPart */
    GpuPart: {
      /** Id */
      id: string;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      category: 'gpu';
      /** Name */
      name: string;
      /** Maker */
      maker: string;
      /**
       * Model
       * @description The maker's part number.
       */
      model: string | null;
      color: components['schemas']['Color'] | null;
      /** Pricejpy */
      priceJpy: number | null;
      /** Pricedate */
      priceDate: string | null;
      /** Perfscore */
      perfScore: number | null;
      /** Amazonurl */
      amazonUrl: string | null;
      /** Rakutenurl */
      rakutenUrl: string | null;
      specs: components['schemas']['GpuSpecs'];
      /**
       * Iscrosschecked
       * @description Whether a second source confirms the figures that decide a fit.
       * @default false
       */
      isCrossChecked: boolean;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** GpuSpecs */
    GpuSpecs: {
      /** Vramgb */
      vramGb: number;
      /** Boardpowerw */
      boardPowerW: number;
      /** Lengthmm */
      lengthMm: number;
      /** Chipset */
      chipset: string;
      /** Fancount */
      fanCount: number | null;
      /** Recommendedpsuw */
      recommendedPsuW: number | null;
      /** Slotcount */
      slotCount: number | null;
      /** Pcie8Pincount */
      pcie8PinCount: number | null;
      /** Has16Pin */
      has16Pin: boolean | null;
    };
    /** HTTPValidationError */
    HTTPValidationError: {
      /** Detail */
      detail?: components['schemas']['ValidationError'][];
    };
    /** HealthResponse */
    HealthResponse: {
      /**
       * Status
       * @constant
       */
      status: 'ok';
      /** Catalogversion */
      catalogVersion: number;
    };
    /** MemoryPart */
    MemoryPart: {
      /** Id */
      id: string;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      category: 'memory';
      /** Name */
      name: string;
      /** Maker */
      maker: string;
      /**
       * Model
       * @description The maker's part number.
       */
      model: string | null;
      color: components['schemas']['Color'] | null;
      /** Pricejpy */
      priceJpy: number | null;
      /** Pricedate */
      priceDate: string | null;
      /** Perfscore */
      perfScore: number | null;
      /** Amazonurl */
      amazonUrl: string | null;
      /** Rakutenurl */
      rakutenUrl: string | null;
      specs: components['schemas']['MemorySpecs'];
      /**
       * Iscrosschecked
       * @description Whether a second source confirms the figures that decide a fit.
       * @default false
       */
      isCrossChecked: boolean;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** MemorySpecs */
    MemorySpecs: {
      type: components['schemas']['MemoryType'];
      /**
       * Capacitygb
       * @description Capacity of the whole kit.
       */
      capacityGb: number;
      /** Modules */
      modules: number;
      /** Speedmts */
      speedMts: number;
      /** Caslatency */
      casLatency: number | null;
    };
    /**
     * MemoryType
     * @enum {string}
     */
    MemoryType: 'DDR4' | 'DDR5';
    /**
     * MotherboardFormFactor
     * @enum {string}
     */
    MotherboardFormFactor: 'E-ATX' | 'ATX' | 'microATX' | 'Mini-ITX';
    /** MotherboardPart */
    MotherboardPart: {
      /** Id */
      id: string;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      category: 'motherboard';
      /** Name */
      name: string;
      /** Maker */
      maker: string;
      /**
       * Model
       * @description The maker's part number.
       */
      model: string | null;
      color: components['schemas']['Color'] | null;
      /** Pricejpy */
      priceJpy: number | null;
      /** Pricedate */
      priceDate: string | null;
      /** Perfscore */
      perfScore: number | null;
      /** Amazonurl */
      amazonUrl: string | null;
      /** Rakutenurl */
      rakutenUrl: string | null;
      specs: components['schemas']['MotherboardSpecs'];
      /**
       * Iscrosschecked
       * @description Whether a second source confirms the figures that decide a fit.
       * @default false
       */
      isCrossChecked: boolean;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** MotherboardSpecs */
    MotherboardSpecs: {
      /** Socket */
      socket: string;
      memoryType: components['schemas']['MemoryType'];
      formFactor: components['schemas']['MotherboardFormFactor'];
      /** Memoryslots */
      memorySlots: number;
      /**
       * M2Slots
       * @description Null only without a price.
       */
      m2Slots: number | null;
      /** Chipset */
      chipset: string;
      /** Sataports */
      sataPorts: number | null;
      /** Haswifi */
      hasWifi: boolean | null;
      /** Hasbiosflashback */
      hasBiosFlashback: boolean | null;
    };
    Part:
      | components['schemas']['CpuPart']
      | components['schemas']['MotherboardPart']
      | components['schemas']['MemoryPart']
      | components['schemas']['GpuPart']
      | components['schemas']['StoragePart']
      | components['schemas']['PsuPart']
      | components['schemas']['CasePart']
      | components['schemas']['CoolerPart'];
    /**
     * PsuFormFactor
     * @enum {string}
     */
    PsuFormFactor: 'ATX' | 'SFX-L' | 'SFX';
    /**
     * PsuModularity
     * @enum {string}
     */
    PsuModularity: 'full' | 'semi' | 'none';
    /** PsuPart */
    PsuPart: {
      /** Id */
      id: string;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      category: 'psu';
      /** Name */
      name: string;
      /** Maker */
      maker: string;
      /**
       * Model
       * @description The maker's part number.
       */
      model: string | null;
      color: components['schemas']['Color'] | null;
      /** Pricejpy */
      priceJpy: number | null;
      /** Pricedate */
      priceDate: string | null;
      /** Perfscore */
      perfScore: number | null;
      /** Amazonurl */
      amazonUrl: string | null;
      /** Rakutenurl */
      rakutenUrl: string | null;
      specs: components['schemas']['PsuSpecs'];
      /**
       * Iscrosschecked
       * @description Whether a second source confirms the figures that decide a fit.
       * @default false
       */
      isCrossChecked: boolean;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** PsuSpecs */
    PsuSpecs: {
      /** Wattage */
      wattage: number;
      /** Rating */
      rating: string;
      formFactor: components['schemas']['PsuFormFactor'];
      modularity: components['schemas']['PsuModularity'] | null;
      /** Pcie8Pincount */
      pcie8PinCount: number | null;
      /** Has16Pin */
      has16Pin: boolean | null;
    };
    /**
     * StorageKind
     * @enum {string}
     */
    StorageKind: 'NVMe' | 'SATA SSD' | 'HDD';
    /** StoragePart */
    StoragePart: {
      /** Id */
      id: string;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      category: 'storage';
      /** Name */
      name: string;
      /** Maker */
      maker: string;
      /**
       * Model
       * @description The maker's part number.
       */
      model: string | null;
      color: components['schemas']['Color'] | null;
      /** Pricejpy */
      priceJpy: number | null;
      /** Pricedate */
      priceDate: string | null;
      /** Perfscore */
      perfScore: number | null;
      /** Amazonurl */
      amazonUrl: string | null;
      /** Rakutenurl */
      rakutenUrl: string | null;
      specs: components['schemas']['StorageSpecs'];
      /**
       * Iscrosschecked
       * @description Whether a second source confirms the figures that decide a fit.
       * @default false
       */
      isCrossChecked: boolean;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** StorageSpecs */
    StorageSpecs: {
      kind: components['schemas']['StorageKind'];
      /** Capacitygb */
      capacityGb: number;
      /** Interface */
      interface: string;
      /** Readspeedmbpers */
      readSpeedMbPerS: number | null;
    };
    /** ValidationError */
    ValidationError: {
      /** Location */
      loc: (string | number)[];
      /** Message */
      msg: string;
      /** Error Type */
      type: string;
      /** Input */
      input?: unknown;
      /** Context */
      ctx?: Record<string, never>;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  listParts: {
    parameters: {
      query?: {
        /** @description The newest updatedAt that the client holds. */
        updatedAfter?: string | null;
        /** @description The revision that the client holds. It overrides updatedAfter. */
        revision?: string | null;
        /** @description Whether to list parts without a price. */
        includeUnpriced?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CatalogResponse'];
        };
      };
      /** @description If-None-Match holds the ETag. */
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Validation Error */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HTTPValidationError'];
        };
      };
      /** @description The catalog is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
    };
  };
  checkHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HealthResponse'];
        };
      };
      /** @description The catalog is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
    };
  };
}
