// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/songs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSongs"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/songs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSong"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/songs/{id}/lines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSongLines"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/words/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getWord"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/songs/{id}/words": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSongWords"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{name}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Audio or artwork, with Range support. Unpublished audio needs the signed URL that editors receive. */
        get: operations["getMedia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answers 503 while the database is unreachable */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Emails a single-use sign-in code */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchanges a code for a bearer token, creating the account on the first sign-in */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revokes the bearer token of this request */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCurrentUser"];
        put?: never;
        post?: never;
        /** Deletes the account and its records; purchases stay, detached from it */
        delete: operations["deleteCurrentUser"];
        options?: never;
        head?: never;
        patch: operations["updateCurrentUser"];
        trace?: never;
    };
    "/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verifies a store purchase and records it for this account */
        post: operations["claimPurchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/purchases/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Records the device's unclaimed purchases and re-reads those of the account */
        post: operations["restorePurchases"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/purchases/webhook": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Applies a completion or refund; X-Tonelark-Signature carries the HMAC-SHA256 of the body */
        post: operations["receivePurchaseEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/grammar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["getGrammarBreakdown"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tutor": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createTutorMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tutor/quota": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getTutorQuota"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tutor/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The user's messages on one line, newest first */
        get: operations["listTutorMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Open reports, newest first */
        get: operations["listReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/reports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Resolving a grammar report also discards the cached breakdown */
        delete: operations["resolveReport"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vocab": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listVocabEntries"];
        put?: never;
        /** Saves a word; a word that is already saved keeps its schedule */
        post: operations["createVocabEntry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vocab/batch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Saves several words in one transaction */
        post: operations["createVocabEntries"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vocab/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getVocabEntry"];
        put?: never;
        post?: never;
        /** Deletes an entry and resets the lookup count of its word */
        delete: operations["deleteVocabEntry"];
        options?: never;
        head?: never;
        /** Writes the review schedule; with an updatedAt after a delete, it restores the entry */
        patch: operations["updateVocabEntry"];
        trace?: never;
    };
    "/lookups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Records a lookup; the third of a word saves it */
        post: operations["createLookup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/playlists": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPlaylists"];
        put?: never;
        post: operations["createPlaylist"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/playlists/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPlaylist"];
        put?: never;
        post?: never;
        delete: operations["deletePlaylist"];
        options?: never;
        head?: never;
        patch: operations["updatePlaylist"];
        trace?: never;
    };
    "/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateSettings"];
        trace?: never;
    };
    "/sync/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the vocabulary entries, playlists and settings that changed after a cursor */
        get: operations["listChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/songs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listDrafts"];
        put?: never;
        post: operations["createDraft"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/songs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Also restarts an audio conversion that a stopped server left unfinished. */
        get: operations["getDraft"];
        /** Replaces the details and lines. Answers 409 `draft_stale` if another editor has saved since. */
        put: operations["saveDraft"];
        post?: never;
        /** Answers 409 for a song that has ever been published. */
        delete: operations["deleteDraft"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/songs/{id}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The saved draft's timed lines in the shapes that learners receive. It needs audio. */
        get: operations["previewDraft"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/songs/{id}/publish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Answers 422 `draft_invalid`, with `details.problems`, unless the draft has no problems. */
        post: operations["publishDraft"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/songs/{id}/unpublish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["unpublishSong"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/songs/{id}/audio": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Takes MP3, M4A, WAV, FLAC or OGG. While `isConverting` is true, poll the draft. */
        post: operations["uploadDraftAudio"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/songs/{id}/artwork": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Takes JPEG, PNG, WebP, AVIF or GIF, and crops it to a square. */
        post: operations["uploadDraftArtwork"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/songs/{id}/waveform": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answers 503 `ffmpeg_unavailable` on a server without FFmpeg. */
        get: operations["getDraftWaveform"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/lyrics/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Parses an LRC, SRT, WebVTT or TTML file. A 422 has the line of the file in `details.line`. */
        post: operations["importLyricFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/lyrics/parse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Parses pasted text, in any of the file formats or with no times. */
        post: operations["parsePastedLyrics"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/lyrics/match-translations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Assigns imported translations to lines: by lyric text, else by start time, else by position. */
        post: operations["matchTranslations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/lyrics/annotate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["annotateLyrics"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/songs/{id}/words": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listDraftWords"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/words/alternatives": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Every reading and sense of a token's `simplified`, most frequent first. */
        get: operations["listWordAlternatives"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/words": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Adds a word that the dictionary lacks. Annotate a line again to link its token. */
        post: operations["addWord"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/words/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["editWordMeanings"];
        trace?: never;
    };
    "/editor/words/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Clears `isAiDrafted`, in every song that uses the word. */
        post: operations["approveWord"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/words/{id}/hidden-examples": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listHiddenExamples"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/examples/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["setExampleHidden"];
        trace?: never;
    };
    "/editor/songs/{id}/ai/translations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Fills and saves one batch of empty translations. Repeat until `remainingCount` is 0. */
        post: operations["draftTranslationsWithAi"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/songs/{id}/ai/words": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Fills one batch of missing Spanish meanings and examples. Repeat until `nextCursor` is null. */
        post: operations["draftWordsWithAi"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/request-matches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Published songs, open requests and tracks that match a partly typed title or artist */
        get: operations["listRequestMatches"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The requests that the caller made or voted for, newest first */
        get: operations["listSongRequests"];
        put?: never;
        /** Creates a request, votes for a matching open one, or links to the published song */
        post: operations["createSongRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSongRequest"];
        put?: never;
        post?: never;
        /** Removes the caller's vote; the request remains if others voted for it */
        delete: operations["withdrawSongRequest"];
        options?: never;
        head?: never;
        patch: operations["updateSongRequestNote"];
        trace?: never;
    };
    "/editor/requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pending and accepted requests, most votes first */
        get: operations["listQueuedRequests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/requests/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Returns in songId the prefilled draft, which is created unless the request already has one */
        post: operations["acceptSongRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/editor/requests/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["rejectSongRequest"];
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
        Song: {
            id: string;
            title: string;
            titleHanzi: string;
            artist: string;
            titleScripts: components["schemas"]["ScriptVariants"];
            artistScripts: components["schemas"]["ScriptVariants"];
            genre: components["schemas"]["Genre"];
            /** @description Relative to the API root */
            audioUrl: string;
            /** @description Relative to the API root */
            artworkUrl: string;
            /** @description #RRGGBB, taken from the artwork */
            ambientColor: string;
            durationMs: number;
            hskMin: number | null;
            hskMax: number | null;
            credit: string | null;
            /** @enum {string} */
            status: "draft" | "published";
            /** Format: date-time */
            publishedAt: string;
            /** @description Share of the song's distinct words that the caller knows at `hskLevel` */
            knownPercent?: number;
        };
        ScriptVariants: {
            simplified: string;
            traditional: string;
        };
        /** @enum {string} */
        Genre: "ballad" | "chart" | "drama";
        ErrorResponse: {
            error: {
                code: components["schemas"]["ErrorCode"];
                message: string;
                details?: {
                    [key: string]: unknown;
                };
            };
        };
        /** @enum {string} */
        ErrorCode: "invalid_request" | "code_invalid" | "code_expired" | "unauthorized" | "forbidden" | "not_found" | "conflict" | "vocab_limit_reached" | "playlist_limit_reached" | "record_deleted" | "draft_stale" | "word_exists" | "request_limit_reached" | "purchase_already_claimed" | "payload_too_large" | "file_too_large" | "email_rejected" | "purchase_invalid" | "audio_unsupported" | "audio_corrupt" | "audio_too_long" | "artwork_unsupported" | "artwork_corrupt" | "artwork_too_large" | "invalid_timestamp" | "untimed_line" | "no_timed_lines" | "no_lyrics" | "invalid_lyric_file" | "too_many_lines" | "line_too_long" | "invalid_pinyin" | "draft_invalid" | "rate_limited" | "code_attempts_exceeded" | "tutor_limit_reached" | "internal_error" | "ai_failed" | "ai_unavailable" | "mail_unavailable" | "purchases_unavailable" | "ffmpeg_unavailable" | "service_unavailable";
        LyricLine: {
            id: string;
            songId: string;
            index: number;
            startMs: number;
            endMs: number;
            hanzi: string;
            translationEn: string;
            translationEs: string | null;
            tokens: components["schemas"]["Token"][];
        };
        Token: {
            /** @description The characters as written. The tokens of a line concatenate to it. */
            text: string;
            simplified: string;
            traditional: string;
            /** @description One tone-marked syllable per hanzi, space-separated. Empty for other tokens. */
            pinyin: string;
            tones: number[];
            wordId: string | null;
            /** @description The HSK level, or an estimate from related listed words. */
            estimatedLevel: number | null;
            startMs?: number;
            endMs?: number;
            id: string;
            lineId: string;
            index: number;
        };
        Word: {
            id: string;
            /** @description The simplified form */
            hanzi: string;
            traditional: string;
            pinyin: string;
            tones: number[];
            meaningsEn: string[];
            meaningsEs: string[];
            hskLevel: number | null;
            estimatedLevel: number | null;
            /** @description Whether a speech engine given only `hanzi` says this reading */
            isDefaultReading: boolean;
            characters: components["schemas"]["WordCharacter"][];
            /** @description At most 3 */
            examples: components["schemas"]["Example"][];
            /** @description At most 2, from different songs */
            songLines: components["schemas"]["SongLine"][];
        };
        WordCharacter: {
            hanzi: string;
            traditional: string;
            pinyin: string;
            tone: number;
            /** @description Empty if the dictionary lacks the character */
            meaningEn: string;
            meaningEs: string | null;
        };
        Example: {
            id: string;
            hanzi: string;
            pinyin: string;
            en: string | null;
            es: string | null;
            tokens: components["schemas"]["TextToken"][];
            /** @enum {string} */
            source: "project" | "tatoeba" | "ai";
            credit: string | null;
        };
        TextToken: {
            /** @description The characters as written. The tokens of a line concatenate to it. */
            text: string;
            simplified: string;
            traditional: string;
            /** @description One tone-marked syllable per hanzi, space-separated. Empty for other tokens. */
            pinyin: string;
            tones: number[];
            wordId: string | null;
            /** @description The HSK level, or an estimate from related listed words. */
            estimatedLevel: number | null;
        };
        SongLine: {
            song: components["schemas"]["Song"];
            line: components["schemas"]["LyricLine"];
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
        };
        User: {
            id: string;
            email: string;
            displayName: string;
            /** @enum {string} */
            role: "learner" | "editor";
            uiLanguage: components["schemas"]["Language"];
            /** @enum {string} */
            theme: "system" | "light" | "dark";
            showPinyin: boolean;
            adsRemoved: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        Language: "en" | "es";
        Entitlement: {
            adsRemoved: boolean;
            purchases: {
                /** @enum {string} */
                productId: "remove_ads";
                providerRef: string;
                /** @enum {string} */
                status: "pending" | "completed" | "refunded";
                /** Format: date-time */
                createdAt: string;
            }[];
        };
        PurchaseClaim: {
            /** @enum {string} */
            productId: "remove_ads";
            providerRef: string;
        };
        GrammarBreakdown: {
            lineId: string;
            language: components["schemas"]["Language"];
            /** @description The structure as a short formula */
            pattern: string;
            summary: string;
            parts: components["schemas"]["GrammarPart"][];
            reuse: {
                hanzi: string;
                pinyin: string;
                translation: string;
                tokens: components["schemas"]["TextToken"][];
            }[];
        };
        GrammarPart: {
            segment: string;
            pinyin: string;
            role: string;
            gloss: string;
            tokens: components["schemas"]["TextToken"][];
        };
        TutorQuota: {
            remainingCount: number;
            /** Format: date-time */
            resetsAt: string;
        };
        TutorMessage: {
            id: string;
            userId: string;
            /** @description Shared by a question and its answer */
            messageId: string;
            lineId: string;
            /** @enum {string} */
            role: "user" | "assistant";
            text: string;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        ReportKind: "pinyin" | "translation" | "timing" | "grammar" | "tutor_answer";
        Report: {
            id: string;
            kind: components["schemas"]["ReportKind"];
            language: components["schemas"]["Language"];
            songId: string;
            songTitle: string;
            lineId: string;
            lineHanzi: string;
            /** @description The reported word, breakdown or answer */
            subject: string | null;
            note: string;
            /** Format: date-time */
            createdAt: string;
        };
        VocabEntry: {
            /** @description Equal to wordId, since a user has one entry per word. */
            id: string;
            userId: string;
            wordId: string;
            word: components["schemas"]["VocabWord"];
            sourceSongId: string | null;
            sourceLineId: string | null;
            sourceSong: components["schemas"]["SourceSong"] | null;
            sourceLine: components["schemas"]["SourceLine"] | null;
            /** @enum {string} */
            origin: "manual" | "auto";
            lookupCount: number;
            /** Format: date-time */
            dueAt: string;
            intervalDays: number;
            ease: number;
            /**
             * Format: date-time
             * @description Null for a new card.
             */
            firstReviewedAt: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        VocabWord: {
            /** @description The simplified form */
            hanzi: string;
            traditional: string;
            pinyin: string;
            tones: number[];
            meaningsEn: string[];
            meaningsEs: string[];
            hskLevel: number | null;
            /** @description Whether a speech engine given only `hanzi` says this reading */
            isDefaultReading: boolean;
        };
        SourceSong: {
            title: string;
            titleScripts: {
                simplified: string;
                traditional: string;
            };
            artworkUrl: string;
        };
        SourceLine: {
            startMs: number;
            endMs: number;
            translationEn: string;
            translationEs: string | null;
            tokens: components["schemas"]["TextToken"][];
        };
        Lookup: {
            userId: string;
            wordId: string;
            /** @description Song sessions with a lookup since the word was last deleted. */
            count: number;
            /** Format: date-time */
            lastAt: string | null;
            /** @description This request created a vocabulary entry. */
            isAutoSaved: boolean;
        };
        Playlist: {
            id: string;
            userId: string;
            name: string;
            songIds: string[];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        /** @description A setting that the user never changed is absent. */
        SyncedSettings: {
            /** @enum {string} */
            theme?: "system" | "light" | "dark";
            uiLanguage?: components["schemas"]["Language"];
            showPinyin?: boolean;
            hideKnownPinyin?: boolean;
            /** @enum {string} */
            script?: "simplified" | "traditional";
            showToneColors?: boolean;
            showTranslation?: boolean;
            /** @enum {string} */
            lyricSize?: "small" | "medium" | "large";
            hskLevel?: number | null;
            newCardsPerDay?: number;
        };
        ChangePage: {
            vocabEntries: components["schemas"]["VocabEntry"][];
            deletedWordIds: string[];
            playlists: components["schemas"]["Playlist"][];
            deletedPlaylistIds: string[];
            settings: components["schemas"]["SyncedSettings"];
            /** @description Send it with the next request, also after the last page. */
            cursor: string;
            hasMore: boolean;
            /** @description The feed starts from its beginning, so the client replaces its copy of the records. */
            isReset: boolean;
            /** Format: date-time */
            serverTime: string;
        };
        DraftSummary: {
            id: string;
            /**
             * @description Only `draft`, which was never published, can be deleted.
             * @enum {string}
             */
            status: "draft" | "published" | "unpublished";
            hasUnpublishedChanges: boolean;
            /** @description At most 100 characters, counted as grapheme clusters */
            title: string;
            /** @description At most 100 characters, counted as grapheme clusters */
            titleHanzi: string;
            /** @description At most 100 characters, counted as grapheme clusters */
            artist: string;
            artworkUrl: string | null;
            /** Format: date-time */
            updatedAt: string;
        };
        Draft: {
            id: string;
            revision: number;
            /**
             * @description Only `draft`, which was never published, can be deleted.
             * @enum {string}
             */
            status: "draft" | "published" | "unpublished";
            hasUnpublishedChanges: boolean;
            /** @description At most 100 characters, counted as grapheme clusters */
            title: string;
            /** @description At most 100 characters, counted as grapheme clusters */
            titleHanzi: string;
            /** @description At most 100 characters, counted as grapheme clusters */
            artist: string;
            genre: components["schemas"]["Genre"] | null;
            /** @description At most 300 characters, counted as grapheme clusters */
            credit: string;
            lines: components["schemas"]["DraftLine"][];
            /** @description Signed; valid for at least 6 hours. */
            audioUrl: string | null;
            durationMs: number | null;
            /** @description Poll the draft until it is false. */
            isConverting: boolean;
            /**
             * @description Why the last upload was refused.
             * @enum {string|null}
             */
            conversionErrorCode: "audio_corrupt" | "audio_too_long" | "ffmpeg_unavailable" | "internal_error" | null;
            artworkUrl: string | null;
            ambientColor: string | null;
            /** @description Publishing succeeds only when this is empty. */
            problems: components["schemas"]["DraftProblem"][];
            /** Format: date-time */
            updatedAt: string;
        };
        DraftLine: {
            /** @description Unique across songs, such as a UUID. */
            id: string;
            /** @description Null: not timed yet. */
            startMs: number | null;
            /** @description Null: until the next line's start, or the end of the song. */
            endMs: number | null;
            /** @description At most 200 characters, counted as grapheme clusters */
            hanzi: string;
            /** @description At most 500 characters, counted as grapheme clusters */
            translationEn: string;
            /** @description At most 500 characters, counted as grapheme clusters */
            translationEs: string;
            tokens: components["schemas"]["EditorToken"][];
            /** @description Move them along when the whole line moves. */
            segments?: components["schemas"]["LyricSegment"][];
            /** @description Translations to be checked. */
            aiDraftedLanguages?: components["schemas"]["Language"][];
        };
        EditorToken: {
            /** @description The characters as written. The tokens of a line concatenate to it. */
            text: string;
            simplified: string;
            traditional: string;
            /** @description One tone-marked syllable per hanzi, space-separated. Empty for other tokens. */
            pinyin: string;
            tones: number[];
            wordId: string | null;
            /** @description The HSK level, or an estimate from related listed words. */
            estimatedLevel: number | null;
            isLowConfidence: boolean;
            /** @description Chosen by an editor, and so kept by re-annotation. */
            isCorrected?: boolean;
        };
        /** @description Word times. The segments concatenate to the line's hanzi. */
        LyricSegment: {
            text: string;
            startMs: number;
            /** @description Null: until the end of the line. */
            endMs: number | null;
        };
        DraftProblem: {
            /** @enum {string} */
            code: "required" | "audio_converting" | "invalid_duration" | "overlap" | "past_audio_end" | "invalid_pinyin";
            /** @enum {string} */
            field: "title" | "titleHanzi" | "artist" | "genre" | "audio" | "artwork" | "lines" | "hanzi" | "startMs" | "endMs" | "translationEn" | "tokens";
            lineId?: string;
            /** @description 1-based. */
            lineNumber?: number;
            params: {
                /** @description overlap: the earlier line. */
                otherLineNumber?: number;
                /** @description past_audio_end: the length of the audio. */
                durationMs?: number;
                /** @description invalid_pinyin */
                tokenIndex?: number;
                /** @description invalid_pinyin: the token that lacks a reading. */
                text?: string;
            };
        };
        DraftSave: {
            /** @description The revision that the editor last saw. */
            revision: number;
            /** @description Random per opening of the editor. A session whose last response was lost may save again. */
            editSessionId?: string;
            /** @description At most 100 characters, counted as grapheme clusters */
            title: string;
            /** @description At most 100 characters, counted as grapheme clusters */
            titleHanzi: string;
            /** @description At most 100 characters, counted as grapheme clusters */
            artist: string;
            genre: components["schemas"]["Genre"] | null;
            /** @description At most 300 characters, counted as grapheme clusters */
            credit: string;
            lines: components["schemas"]["DraftLineInput"][];
        };
        DraftLineInput: {
            /** @description If omitted, a saved line with the same text or start gives its id. */
            id?: string;
            /** @description Null: not timed yet. */
            startMs: number | null;
            /** @description Null: until the next line's start, or the end of the song. */
            endMs: number | null;
            /** @description At most 200 characters, counted as grapheme clusters */
            hanzi: string;
            /** @description At most 500 characters, counted as grapheme clusters */
            translationEn: string;
            /** @description At most 500 characters, counted as grapheme clusters */
            translationEs: string;
            /** @description Generated again, keeping corrections, when omitted or when they do not spell `hanzi`. */
            tokens?: components["schemas"]["EditorToken"][];
            /** @description Move them along when the whole line moves. */
            segments?: components["schemas"]["LyricSegment"][];
            /** @description Translations to be checked. */
            aiDraftedLanguages?: components["schemas"]["Language"][];
        };
        DraftPreview: {
            song: components["schemas"]["Song"];
            lines: components["schemas"]["LyricLine"][];
            words: components["schemas"]["Word"][];
        };
        Waveform: {
            intervalMs: number;
            /** @description One amplitude from 0 to 100 per interval; the loudest is 100. */
            peaks: number[];
        };
        ImportedLyrics: {
            /** @enum {string} */
            format: "lrc" | "srt" | "vtt" | "ttml" | "text";
            lines: components["schemas"]["ImportedLine"][];
            warnings: components["schemas"]["LyricWarning"][];
            /** @description Text of the file that is not a lyric or translation. */
            omittedRows: components["schemas"]["OmittedRow"][];
        };
        ImportedLine: {
            /** @description Null only for untimed text. */
            startMs: number | null;
            /** @description Null on a timed line: until the end of the song. */
            endMs: number | null;
            hanzi: string;
            translation?: string;
            segments?: components["schemas"]["LyricSegment"][];
        };
        LyricWarning: {
            /** @enum {string} */
            code: "overlap" | "invalid_duration";
            /** @description 1-based numbers of the imported lines. */
            lines: number[];
            message: string;
        };
        OmittedRow: {
            /** @description 1-based line in the file. */
            line: number;
            text: string;
            /** @enum {string} */
            reason: "credit" | "title" | "pinyin" | "comment";
        };
        TokenCorrection: {
            /** @description Offset in the line, in code points */
            start: number;
            /** @description The token as written. The correction is ignored if the line has other text at `start`. */
            text: string;
            /** @description Space-separated syllables, with tone marks or tone numbers */
            pinyin?: string;
            /** @description Selects the sense: 面 or 麵 */
            traditional?: string;
        };
        DraftWords: {
            /** @description In order of first use. */
            words: components["schemas"]["DraftWord"][];
            /** @description The first use of each hanzi token that the dictionary lacks. */
            unknownTokens: {
                lineId: string;
                tokenIndex: number;
                text: string;
            }[];
        };
        DraftWord: {
            word: components["schemas"]["Word"];
            missing: ("meaningsEs" | "example")[];
            /** @description AI wrote a meaning or an example that no editor has approved. */
            isAiDrafted: boolean;
        };
        WordAlternative: {
            wordId: string;
            simplified: string;
            traditional: string;
            pinyin: string;
            tones: number[];
            meaningsEn: string[];
            /** @description Empty for a word with several senses, whose Spanish meanings cover them all. */
            meaningsEs: string[];
            hskLevel: number | null;
        };
        RequestMatch: {
            title: string;
            artist: string;
            /** @description Present if the song is in the library */
            song?: {
                id: string;
                title: string;
                titleHanzi: string;
                artist: string;
                titleScripts: components["schemas"]["ScriptVariants"];
                artistScripts: components["schemas"]["ScriptVariants"];
                genre: components["schemas"]["Genre"];
                /** @description Relative to the API root */
                audioUrl: string;
                /** @description Relative to the API root */
                artworkUrl: string;
                /** @description #RRGGBB, taken from the artwork */
                ambientColor: string;
                durationMs: number;
                hskMin: number | null;
                hskMax: number | null;
                credit: string | null;
                /** @enum {string} */
                status: "draft" | "published";
                /** Format: date-time */
                publishedAt: string;
                /** @description Share of the song's distinct words that the caller knows at `hskLevel` */
                knownPercent?: number;
            };
            /** @description Voters of the open request, or 0 without one */
            voterCount: number;
            catalogueTrackId: string | null;
        };
        SongRequest: {
            id: string;
            userId: string;
            title: string;
            artist: string;
            catalogueTrackId: string | null;
            status: components["schemas"]["RequestStatus"];
            rejectReason: string | null;
            songId: string | null;
            /** @description User ids in voting order, the requester first */
            voters: string[];
            /** Format: date-time */
            createdAt: string;
            /** @description The caller's own note */
            note: string;
            /** @description Present while the song is published */
            song?: {
                id: string;
                title: string;
                titleHanzi: string;
                artist: string;
                titleScripts: components["schemas"]["ScriptVariants"];
                artistScripts: components["schemas"]["ScriptVariants"];
                genre: components["schemas"]["Genre"];
                /** @description Relative to the API root */
                audioUrl: string;
                /** @description Relative to the API root */
                artworkUrl: string;
                /** @description #RRGGBB, taken from the artwork */
                ambientColor: string;
                durationMs: number;
                hskMin: number | null;
                hskMax: number | null;
                credit: string | null;
                /** @enum {string} */
                status: "draft" | "published";
                /** Format: date-time */
                publishedAt: string;
                /** @description Share of the song's distinct words that the caller knows at `hskLevel` */
                knownPercent?: number;
            };
        };
        /** @enum {string} */
        RequestStatus: "pending" | "accepted" | "rejected" | "published";
        SongRequestResult: {
            id: string;
            userId: string;
            title: string;
            artist: string;
            catalogueTrackId: string | null;
            status: components["schemas"]["RequestStatus"];
            rejectReason: string | null;
            songId: string | null;
            /** @description User ids in voting order, the requester first */
            voters: string[];
            /** Format: date-time */
            createdAt: string;
            /** @description The caller's own note */
            note: string;
            /** @description Present while the song is published */
            song?: {
                id: string;
                title: string;
                titleHanzi: string;
                artist: string;
                titleScripts: components["schemas"]["ScriptVariants"];
                artistScripts: components["schemas"]["ScriptVariants"];
                genre: components["schemas"]["Genre"];
                /** @description Relative to the API root */
                audioUrl: string;
                /** @description Relative to the API root */
                artworkUrl: string;
                /** @description #RRGGBB, taken from the artwork */
                ambientColor: string;
                durationMs: number;
                hskMin: number | null;
                hskMax: number | null;
                credit: string | null;
                /** @enum {string} */
                status: "draft" | "published";
                /** Format: date-time */
                publishedAt: string;
                /** @description Share of the song's distinct words that the caller knows at `hskLevel` */
                knownPercent?: number;
            };
            /** @enum {string} */
            outcome: "created" | "voted" | "already_requested" | "already_published";
        };
        QueuedRequest: {
            id: string;
            userId: string;
            title: string;
            artist: string;
            catalogueTrackId: string | null;
            status: components["schemas"]["RequestStatus"];
            rejectReason: string | null;
            songId: string | null;
            /** @description User ids in voting order, the requester first */
            voters: string[];
            /** Format: date-time */
            createdAt: string;
            /** @description The voters' non-empty notes, in voting order */
            notes: string[];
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
    listSongs: {
        parameters: {
            query?: {
                /** @description At most 100 characters, counted as grapheme clusters */
                query?: string;
                genre?: components["schemas"]["Genre"];
                cursor?: string;
                /** @description Adds `knownPercent` to each song */
                hskLevel?: number;
                /** @description `known` takes effect with `hskLevel` */
                sort?: "newest" | "known";
                /** @description Comma-separated. Returns those of the songs that are published, in one page. */
                ids?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Song"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSong: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Song"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSongLines: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        lines: components["schemas"]["LyricLine"][];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getWord: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Word"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSongWords: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        words: components["schemas"]["Word"][];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getMedia: {
        parameters: {
            query?: {
                expires?: number | null;
                signature?: string;
            };
            header?: never;
            path: {
                name: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": unknown;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    /**
                     * @description Language of the email
                     * @enum {string}
                     */
                    language?: "en" | "es";
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        resendAfterSeconds: number;
                        expiresAfterSeconds: number;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    code: string;
                    /**
                     * @description Interface language of a new account
                     * @enum {string}
                     */
                    language?: "en" | "es";
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description At most 40 characters, counted as grapheme clusters */
                    displayName: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    claimPurchase: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PurchaseClaim"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    restorePurchases: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description What the store reports on this device */
                    purchases?: components["schemas"]["PurchaseClaim"][];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receivePurchaseEvent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    productId: "remove_ads";
                    providerRef: string;
                    /** @enum {string} */
                    status: "completed" | "refunded";
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getGrammarBreakdown: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lineId: string;
                    language: components["schemas"]["Language"];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GrammarBreakdown"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createTutorMessage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lineId: string;
                    /** @description At most 500 characters, counted as grapheme clusters */
                    text: string;
                    timeZone?: string;
                    /** @description A retry with the same id is answered and charged once */
                    messageId?: string;
                    /**
                     * @description Defaults to the user's uiLanguage
                     * @enum {string}
                     */
                    language?: "en" | "es";
                    /**
                     * @description Of the answer's Chinese; defaults to the line's
                     * @enum {string}
                     */
                    script?: "simplified" | "traditional";
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        remainingCount: number;
                        /** Format: date-time */
                        resetsAt: string;
                        answer: string;
                        messageId: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getTutorQuota: {
        parameters: {
            query?: {
                timeZone?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TutorQuota"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listTutorMessages: {
        parameters: {
            query: {
                cursor?: string;
                lineId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TutorMessage"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    kind: components["schemas"]["ReportKind"];
                    lineId: string;
                    /**
                     * @description The interface language in which the learner saw the fault
                     * @enum {string}
                     */
                    language: "en" | "es";
                    /** @description The word of the line that the report is about */
                    wordId?: string;
                    /** @description Required when kind is tutor_answer */
                    messageId?: string;
                    /** @description At most 300 characters, counted as grapheme clusters */
                    note?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listReports: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Report"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resolveReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listVocabEntries: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["VocabEntry"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createVocabEntry: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    wordId: string;
                    sourceSongId?: string | null;
                    /** @description A line that is no longer published is ignored. */
                    sourceLineId?: string | null;
                    /** @description A request that repeats an applied mutationId changes nothing. */
                    mutationId?: string;
                    /**
                     * Format: date-time
                     * @description When the edit was made. The newest edit wins. Defaults to, and is clamped to, the server time.
                     */
                    updatedAt?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VocabEntry"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createVocabEntries: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    words: {
                        wordId: string;
                        sourceSongId?: string | null;
                        /** @description A line that is no longer published is ignored. */
                        sourceLineId?: string | null;
                    }[];
                    /** @description A request that repeats an applied mutationId changes nothing. */
                    mutationId?: string;
                    /**
                     * Format: date-time
                     * @description When the edit was made. The newest edit wins. Defaults to, and is clamped to, the server time.
                     */
                    updatedAt?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getVocabEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VocabEntry"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteVocabEntry: {
        parameters: {
            query?: {
                /** @description A request that repeats an applied mutationId changes nothing. */
                mutationId?: string;
                /** @description When the edit was made. The newest edit wins. Defaults to, and is clamped to, the server time. */
                updatedAt?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateVocabEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: date-time */
                    dueAt?: string;
                    intervalDays?: number;
                    ease?: number;
                    /** Format: date-time */
                    firstReviewedAt?: string | null;
                    /** @description A request that repeats an applied mutationId changes nothing. */
                    mutationId?: string;
                    /**
                     * Format: date-time
                     * @description When the edit was made. The newest edit wins. Defaults to, and is clamped to, the server time.
                     */
                    updatedAt?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VocabEntry"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createLookup: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    wordId: string;
                    sourceSongId?: string | null;
                    /** @description A line that is no longer published is ignored. */
                    sourceLineId?: string | null;
                    /** @description A word counts once per song session. Without it, every request counts. */
                    songSessionId?: string;
                    /** Format: date-time */
                    lookedUpAt?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Lookup"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPlaylists: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Playlist"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createPlaylist: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Chosen by a client that creates the playlist offline. */
                    id?: string;
                    /** @description At most 40 characters, counted as grapheme clusters */
                    name: string;
                    songIds?: string[];
                    /** @description A request that repeats an applied mutationId changes nothing. */
                    mutationId?: string;
                    /**
                     * Format: date-time
                     * @description When the edit was made. The newest edit wins. Defaults to, and is clamped to, the server time.
                     */
                    updatedAt?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Playlist"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPlaylist: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Playlist"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deletePlaylist: {
        parameters: {
            query?: {
                /** @description A request that repeats an applied mutationId changes nothing. */
                mutationId?: string;
                /** @description When the edit was made. The newest edit wins. Defaults to, and is clamped to, the server time. */
                updatedAt?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updatePlaylist: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description At most 40 characters, counted as grapheme clusters */
                    name?: string;
                    songIds?: string[];
                    /** @description A request that repeats an applied mutationId changes nothing. */
                    mutationId?: string;
                    /**
                     * Format: date-time
                     * @description When the edit was made. The newest edit wins. Defaults to, and is clamped to, the server time.
                     */
                    updatedAt?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Playlist"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncedSettings"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    theme?: "system" | "light" | "dark";
                    uiLanguage?: components["schemas"]["Language"];
                    showPinyin?: boolean;
                    hideKnownPinyin?: boolean;
                    /** @enum {string} */
                    script?: "simplified" | "traditional";
                    showToneColors?: boolean;
                    showTranslation?: boolean;
                    /** @enum {string} */
                    lyricSize?: "small" | "medium" | "large";
                    hskLevel?: number | null;
                    newCardsPerDay?: number;
                    /** @description A request that repeats an applied mutationId changes nothing. */
                    mutationId?: string;
                    /**
                     * Format: date-time
                     * @description When the edit was made. The newest edit wins. Defaults to, and is clamped to, the server time.
                     */
                    updatedAt?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncedSettings"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listChanges: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listDrafts: {
        parameters: {
            query?: {
                /** @description At most 100 characters, counted as grapheme clusters */
                query?: string;
                /** @description `draft` includes unpublished songs. */
                status?: "draft" | "published";
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DraftSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createDraft: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description At most 100 characters, counted as grapheme clusters */
                    title?: string;
                    /** @description At most 100 characters, counted as grapheme clusters */
                    titleHanzi?: string;
                    /** @description At most 100 characters, counted as grapheme clusters */
                    artist?: string;
                    genre?: components["schemas"]["Genre"] | null;
                    /** @description At most 300 characters, counted as grapheme clusters */
                    credit?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Draft"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getDraft: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Draft"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    saveDraft: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DraftSave"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Draft"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteDraft: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    previewDraft: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DraftPreview"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    publishDraft: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The revision that the editor last saw. */
                    revision: number;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Draft"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unpublishSong: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Draft"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadDraftAudio: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Draft"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadDraftArtwork: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Draft"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getDraftWaveform: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Waveform"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    importLyricFile: {
        parameters: {
            query?: {
                /** @description Also accepts plain text with no times. */
                untimed?: "allow";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportedLyrics"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    parsePastedLyrics: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportedLyrics"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    matchTranslations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The imported lines of a translation-only or bilingual text. */
                    sourceLines: components["schemas"]["ImportedLine"][];
                    lines: {
                        /** @description At most 200 characters, counted as grapheme clusters */
                        hanzi: string;
                        startMs: number | null;
                    }[];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description One per item of `lines`; null where none fits. */
                        translations: (string | null)[];
                        unmatchedTexts: string[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    annotateLyrics: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lines: string[];
                    /** @description By line index. Those with `isCorrected` are kept, even if the text has changed around them. */
                    previousTokens?: components["schemas"]["EditorToken"][][];
                    /** @description By line index. A split is one correction per part; a merge is one over the whole span. */
                    corrections?: components["schemas"]["TokenCorrection"][][];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        lines: {
                            tokens: components["schemas"]["EditorToken"][];
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listDraftWords: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DraftWords"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listWordAlternatives: {
        parameters: {
            query: {
                simplified: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        alternatives: components["schemas"]["WordAlternative"][];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    addWord: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The simplified form: a token's `simplified`. */
                    hanzi: string;
                    traditional: string;
                    /** @description One syllable per hanzi, with tone marks or tone numbers. */
                    pinyin: string;
                    meaningsEn: string[];
                    meaningsEs?: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Word"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    editWordMeanings: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    meaningsEn?: string[];
                    meaningsEs?: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Word"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    approveWord: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listHiddenExamples: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        examples: components["schemas"]["Example"][];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    setExampleHidden: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isHidden: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    draftTranslationsWithAi: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The revision that the editor last saw. */
                    revision: number;
                    language: components["schemas"]["Language"];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        draft: components["schemas"]["Draft"];
                        remainingCount: number;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    draftWordsWithAi: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    cursor?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        nextCursor: string | null;
                        remainingCount: number;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listRequestMatches: {
        parameters: {
            query?: {
                /** @description At most 100 characters, counted as grapheme clusters */
                title?: string;
                /** @description At most 100 characters, counted as grapheme clusters */
                artist?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["RequestMatch"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listSongRequests: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["SongRequest"][];
                        nextCursor: string | null;
                        /** @description Open requests that the caller made; votes do not count */
                        openCount: number;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createSongRequest: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description At most 100 characters, counted as grapheme clusters */
                    title: string;
                    /** @description At most 100 characters, counted as grapheme clusters */
                    artist: string;
                    /** @description At most 300 characters, counted as grapheme clusters */
                    note?: string;
                    /** @description A track that the learner confirmed; its title and artist replace those given */
                    catalogueTrackId?: string | null;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SongRequestResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSongRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SongRequest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    withdrawSongRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateSongRequestNote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description At most 300 characters, counted as grapheme clusters */
                    note: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SongRequest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listQueuedRequests: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["QueuedRequest"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    acceptSongRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QueuedRequest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    rejectSongRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description At most 300 characters, counted as grapheme clusters */
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QueuedRequest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
