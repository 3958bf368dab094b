-- How every search reads text. The names in a SQL-standard function body are resolved at creation,
-- so indexes and generated columns can call these functions under pg_restore's empty search_path.

-- These extensions are trusted: the database owner can create them without being a superuser.
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- unaccent is only STABLE, so an immutable SQL function around it would not be inlined, and would be
-- planned again on every call. PL/pgSQL keeps its plan, but needs a search_path of its own.
CREATE FUNCTION fold_case_and_accents(content text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE SET search_path FROM CURRENT AS $$
BEGIN
    RETURN lower(unaccent('unaccent'::regdictionary, normalize(content, NFKC)));
END
$$;

-- Removes the punctuation inside a word: the apostrophe of O'Brien and the dots of S.p.A.
CREATE FUNCTION remove_inner_punctuation(content text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(content, '''|\m([a-z])\.(?=[a-z]\M)', '\1', 'g');

CREATE FUNCTION spell_out_symbols(content text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(replace(replace(content, 'c++', 'cplusplus'), 'c#', 'csharp'), '&', ' and ');

-- Makes one word of an abbreviation such as "e and i" or "p and id", and removes every other "and"
-- that stands between two words.
CREATE FUNCTION collapse_conjunctions(content text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(
    regexp_replace(content, '\m([a-z]|ec|pg) and ([a-z]|ids?)\M', '\1&\2', 'g'), ' and ', ' '
);

-- Returns lower-case words without accents or punctuation, separated by single spaces.
CREATE FUNCTION normalize_search_text(content text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN collapse_conjunctions(trim(regexp_replace(
    spell_out_symbols(remove_inner_punctuation(fold_case_and_accents(content))),
    '[[:punct:][:space:][:cntrl:]]+',
    ' ',
    'g'
)));

-- Also removes a leading "the" and legal suffixes. Returns null for a name that is no organisation.
-- Normalisation can lengthen text, so the result is truncated to fit a lexeme or an index entry.
CREATE FUNCTION normalize_organization_name(name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN nullif(
    regexp_replace(
        left(normalize_search_text(name), 200),
        '^((self ?employed|freelancer?) ?)+$|^the |( ('
            || 'a s|ab|ag|aps|as|asa|berhad|bhd|bv|co|company|corp|corporation|fze|gmbh|inc|'
            || 'incorporated|jsc|kg|limited|llc|llp|lp|ltd|ltda|nv|oy|oyj|pjsc|plc|pte|pty|pvt|'
            || 'sa|sarl|sas|sdn|se|sl|spa|srl'
            || '))+$',
        '',
        'g'
    ),
    ''
);

-- A word is truncated to 100 characters, because a lexeme holds at most 2,046 bytes.
CREATE FUNCTION list_search_words(content text) RETURNS TABLE (word text, word_index integer)
LANGUAGE sql IMMUTABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT left(token, 100), ordinality::integer
    FROM unnest(string_to_array(normalize_search_text(content), ' ')) WITH ORDINALITY AS token;
END;

-- weight is 'A' for a document's title, and 'B', 'C' or 'D' for its other fields. The vector is
-- cast from text, because to_tsvector would split "e&i". Positions start at 2, so that a phrase
-- does not match across two concatenated vectors.
CREATE FUNCTION build_search_vector(content text, weight "char") RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
    SELECT setweight(
        coalesce(string_agg(format('%L:%s', word, word_index + 1), ' '), '')::tsvector, weight
    )
    FROM list_search_words(content)
);

-- The words of an organisation's name, and its whole name as one lexeme that begins with "@".
CREATE FUNCTION build_organization_vector(name text, weight "char") RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN build_search_vector(name, weight) || setweight(
    coalesce(quote_literal('@' || normalize_organization_name(name)) || ':1', '')::tsvector, weight
);
