import { createSlice, freeze, original } from '@reduxjs/toolkit';

import { MAX_BUILD_COUNT, MAX_COMPARED_BUILD_COUNT } from './limits';

// Reducers read `saved` through `original` and assign a shallowly frozen array, so Immer visits no build.

function appendBuilds(state, builds) {
  const { saved } = original(state);
  const comparedBuilds = [...saved, ...builds].filter((build) => build.inCompare);
  const excessBuilds = new Set(comparedBuilds.slice(MAX_COMPARED_BUILD_COUNT));
  const newBuilds = builds.map((build) => (excessBuilds.has(build) ? { ...build, inCompare: false } : build));
  state.saved = freeze([...saved, ...newBuilds]);
}

const buildsSlice = createSlice({
  name: 'builds',
  initialState: {
    saved: [],
    draft: null,
    isLoaded: false,
    // Builds that stay in storage unopened: [{ key, failureKind: 'corrupt' | 'tooNew' | 'readFailed' }].
    unreadable: [],
    isUnreadableNoticeDismissed: false,
    hasLoadFailure: false,
  },
  reducers: {
    buildsLoaded(state, { payload: { builds, unreadable } }) {
      const savedIds = new Set(original(state).saved.map((build) => build.id));
      appendBuilds(
        state,
        builds.filter((build) => !savedIds.has(build.id)),
      );
      state.unreadable = unreadable;
      state.hasLoadFailure = unreadable.some(({ failureKind }) => failureKind === 'readFailed');
      state.isLoaded = true;
    },
    buildsLoadFailed(state) {
      state.hasLoadFailure = true;
      state.isLoaded = true;
    },
    draftCreated(state, { payload: build }) {
      state.draft = build;
    },
    buildsAdded(state, { payload: builds }) {
      appendBuilds(state, builds);
      const draftId = state.draft?.id;
      // At the limit, the first edit of a draft would exceed it.
      if (builds.some((build) => build.id === draftId) || state.saved.length >= MAX_BUILD_COUNT) {
        state.draft = null;
      }
    },
    buildsChanged(state, { payload: builds }) {
      const buildsById = new Map(builds.map((build) => [build.id, build]));
      state.saved = freeze(original(state).saved.map((build) => buildsById.get(build.id) ?? build));
    },
    buildDeleted(state, { payload: buildId }) {
      state.saved = freeze(original(state).saved.filter((build) => build.id !== buildId));
      if (state.draft?.id === buildId) {
        state.draft = null;
      }
    },
    unreadableNoticeDismissed(state) {
      state.isUnreadableNoticeDismissed = true;
    },
  },
});

export const {
  buildDeleted,
  buildsAdded,
  buildsChanged,
  buildsLoaded,
  buildsLoadFailed,
  draftCreated,
  unreadableNoticeDismissed,
} = buildsSlice.actions;
export const buildsReducer = buildsSlice.reducer;
