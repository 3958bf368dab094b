-- Returns tsquery text for the words of phrase in sequence. The last of several words is a prefix,
-- so that a plural matches. Every lexeme ends in a colon, after which a weight can be inserted.
CREATE FUNCTION format_phrase_query(phrase text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN replace(quote_literal(phrase), ' ', ''': <-> ''')
    || CASE WHEN phrase LIKE '% %' THEN ':*' ELSE ':' END;

-- What else a typed phrase matches, as tsquery text. Expansion is one step, never transitive.
CREATE VIEW search_expansions (phrase, query_text) AS
SELECT typed.normalized_term, format_phrase_query(other.normalized_term)
FROM search_synonyms AS typed JOIN search_synonyms AS other USING (meaning)
UNION ALL
SELECT typed.normalized_name, CASE
    WHEN other.is_ambiguous THEN quote_literal('@' || other.normalized_name) || ':'
    ELSE format_phrase_query(other.normalized_name)
END
FROM employer_aliases AS typed JOIN employer_aliases AS other USING (canonical_name);

-- The words of a query. Each costs an index scan, so those after the twelfth are ignored.
CREATE FUNCTION split_search_query(typed_text text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN ARRAY(SELECT word FROM list_search_words(typed_text) WHERE word_index <= 12);
END
$$;

CREATE TYPE search_query AS (
    -- Every typed word, whole.
    whole_words tsquery,
    -- Every typed word, as a prefix.
    literal tsquery,
    -- As literal, where a synonym, an employer alias or a singular can replace typed words.
    expanded tsquery,
    -- As expanded, within the title.
    title tsquery
);

-- Every field is null, and so matches nothing, if typed_text has no word. Call it in FROM, where it
-- runs once:
--
--     FROM jobs, build_search_query($1) AS search
--     WHERE search_vector @@ search.expanded
--     ORDER BY rank_search_match(search_vector, search) DESC
CREATE FUNCTION build_search_query(typed_text text) RETURNS search_query
LANGUAGE plpgsql STABLE AS $$
DECLARE
    words text[] := split_search_query(typed_text);
    whole_words_text text;
    literal_text text;
    expanded_text text;
BEGIN
    SELECT string_agg(format('%L', word), ' & '), string_agg(format('%L:*', word), ' & ')
    INTO whole_words_text, literal_text
    FROM unnest(words) AS word;

    -- A word is satisfied by itself, or by an expansion of any phrase that it is part of.
    WITH alternatives (word_index, query_text) AS (
        SELECT ordinality, format('%L:*', word) FROM unnest(words) WITH ORDINALITY AS word
        UNION ALL
        SELECT ordinality, format('%L:', left(word, -1)) FROM unnest(words) WITH ORDINALITY AS word
        WHERE word LIKE '___%s'
        UNION ALL
        SELECT generate_series(first_index, last_index), query_text
        FROM generate_subscripts(words, 1) AS first_index,
            generate_series(first_index, cardinality(words)) AS last_index,
            unnest(ARRAY(
                SELECT query_text FROM search_expansions
                WHERE phrase = array_to_string(words[first_index:last_index], ' ')
            )) AS query_text
    )
    SELECT string_agg(clause, ' & ') INTO expanded_text
    FROM (
        SELECT '(' || string_agg(DISTINCT query_text, ' | ') || ')' AS clause
        FROM alternatives
        -- Documents hold no "and", so the unfinished "oil and" must not require one.
        WHERE word_index = 1 OR words[word_index] NOT IN ('an', 'and')
        GROUP BY word_index
    ) AS clauses;

    RETURN (
        whole_words_text::tsquery,
        literal_text::tsquery,
        expanded_text::tsquery,
        replace(expanded_text, ':', ':A')::tsquery
    );
END
$$;

-- From 0 to 7. A literal match ranks above an expansion, then a match in the title above one
-- elsewhere, then whole words above prefixes.
CREATE FUNCTION rank_search_match(search_vector tsvector, search search_query) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 4 * (search_vector @@ (search).literal)::integer
    + 2 * (search_vector @@ (search).title)::integer
    + (search_vector @@ (search).whole_words)::integer;
