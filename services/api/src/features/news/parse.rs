use chrono::{DateTime, Utc};
use feed_rs::{
    model::{Entry, FeedType, Text},
    parser::Builder,
};
use scraper::{Html, Node};
use url::Url;
use uuid::Uuid;

use super::types::NewsItem;

const MAX_TITLE_LENGTH: usize = 300;

/// Returns the entries that have a title and an HTTP or HTTPS link.
pub fn parse_feed(
    body: &[u8],
    feed_url: &Url,
    now: DateTime<Utc>,
) -> anyhow::Result<Vec<NewsItem>> {
    // Relative links must not inherit the feed's credentials.
    let base_url = Url::parse(&feed_url.origin().ascii_serialization())?.join(feed_url.path())?;
    let feed = Builder::new()
        .base_uri(Some(&base_url))
        .build()
        .parse(body)?;
    let read_title = |title: &Option<Text>| convert_to_plain_text(title.as_ref()?, &feed.feed_type);
    let source = read_title(&feed.title).unwrap_or_else(|| base_url.authority().to_owned());

    let items = feed.entries.iter().filter_map(|entry| {
        let url = find_article_url(entry, &base_url)?;
        let is_plausible = |date: &DateTime<Utc>| (DateTime::UNIX_EPOCH..=now).contains(date);
        Some(NewsItem {
            id: Uuid::new_v5(&Uuid::NAMESPACE_URL, url.as_str().as_bytes()),
            title: read_title(&entry.title).or_else(|| read_title(&entry.summary))?,
            url: url.into(),
            source: source.clone(),
            published_at: entry
                .published
                .or(entry.updated)
                .filter(is_plausible)
                .unwrap_or(now),
        })
    });
    Ok(items.collect())
}

fn find_article_url(entry: &Entry, base_url: &Url) -> Option<Url> {
    let links = entry
        .links
        .iter()
        .filter(|link| {
            link.target.is_none() && link.rel.as_deref().is_none_or(|rel| rel == "alternate")
        })
        .map(|link| base_url.join(&link.href));
    // An RSS item may give its address only as a permalink guid.
    let permalink = Url::parse(&entry.id);
    links
        .chain([permalink])
        .flatten()
        // A blank link resolves to the feed itself.
        .find(|url| matches!(url.scheme(), "http" | "https") && url != base_url)
}

/// Only Atom declares whether a title is plain text. In the other formats publishers use HTML.
fn convert_to_plain_text(text: &Text, feed_type: &FeedType) -> Option<String> {
    let content = if *feed_type == FeedType::Atom && text.content_type.subty() == "plain" {
        text.content.clone()
    } else {
        extract_text(&text.content)
    };
    let single_line = content
        .replace(char::is_control, " ")
        .split_whitespace()
        .collect::<Vec<_>>()
        .join(" ");
    (!single_line.is_empty()).then(|| single_line.chars().take(MAX_TITLE_LENGTH).collect())
}

fn extract_text(html: &str) -> String {
    Html::parse_fragment(html)
        .root_element()
        .descendants()
        .map(|node| match node.value() {
            Node::Text(text) => &**text,
            Node::Element(element) if matches!(element.name(), "br" | "p" | "div" | "li") => " ",
            _ => "",
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    const NOW: &str = "2027-01-08T12:00:00Z";

    fn parse_bytes(body: &[u8]) -> Vec<NewsItem> {
        let feed_url = "https://reader:secret@news.example/feeds/all?key=1"
            .parse()
            .unwrap();
        parse_feed(body, &feed_url, NOW.parse().unwrap()).unwrap()
    }

    fn parse_rss_item(fields: &str) -> Vec<NewsItem> {
        parse_bytes(format!(r#"<rss version="2.0"><channel><title>Wire</title><item>{fields}</item></channel></rss>"#).as_bytes())
    }

    fn parse_atom_entry(fields: &str) -> NewsItem {
        parse_bytes(
            format!(r#"<feed xmlns="http://www.w3.org/2005/Atom"><entry>{fields}</entry></feed>"#)
                .as_bytes(),
        )
        .remove(0)
    }

    #[test]
    fn entities_and_markup_in_a_title_become_plain_text() {
        let items = parse_rss_item(
            "<title><![CDATA[R&amp;D: <b>H2S</b>\n <10 ppm &#8211; safe]]></title><link>/a</link>",
        );

        assert_eq!(items[0].title, "R&D: H2S <10 ppm – safe");
    }

    #[test]
    fn line_break_in_a_title_separates_words() {
        let items = parse_rss_item("<title>First&lt;br&gt;gas</title><link>/a</link>");

        assert_eq!(items[0].title, "First gas");
    }

    #[test]
    fn blank_link_falls_back_to_the_permalink_guid() {
        let items =
            parse_rss_item("<title>A</title><link> </link><guid>https://news.example/a</guid>");

        assert_eq!(items[0].url, "https://news.example/a");
    }

    #[test]
    fn plain_atom_title_is_not_read_as_html() {
        assert_eq!(
            parse_atom_entry(r#"<title>When a&lt;b</title><link href="/a"/>"#).title,
            "When a<b"
        );
    }

    #[test]
    fn atom_entry_uses_its_alternate_link() {
        let item = parse_atom_entry(
            r#"<title>A</title><link rel="edit" href="/edit"/><link rel="alternate" href="story"/>"#,
        );

        assert_eq!(item.url, "https://news.example/feeds/story");
    }

    #[test]
    fn comments_link_is_not_the_article() {
        let items = parse_rss_item(
            "<title>A</title><comments>https://news.example/c</comments><link>https://news.example/a</link>",
        );

        assert_eq!(items[0].url, "https://news.example/a");
    }

    #[test]
    fn permalink_guid_replaces_a_missing_link() {
        assert_eq!(
            parse_rss_item("<title>A</title><guid>https://news.example/a</guid>")[0].url,
            "https://news.example/a"
        );
    }

    #[test]
    fn item_without_an_http_link_is_skipped() {
        assert!(parse_rss_item("<title>A</title><link>javascript:void(0)</link>").is_empty());
    }

    #[test]
    fn missing_future_and_unparseable_dates_become_now() {
        for date in [
            "",
            "<pubDate>Thu, 01 Jan 2099 00:00:00 GMT</pubDate>",
            "<pubDate>last week</pubDate>",
        ] {
            let items = parse_rss_item(&format!("<title>A</title><link>/a</link>{date}"));

            assert_eq!(
                items[0].published_at,
                NOW.parse::<DateTime<Utc>>().unwrap(),
                "{date}"
            );
        }
    }

    #[test]
    fn declared_encoding_is_decoded() {
        let items = parse_bytes(b"<?xml version='1.0' encoding='ISO-8859-1'?><rss version='2.0'><channel><item><title>\xD8st</title><link>/a</link></item></channel></rss>");

        assert_eq!(items[0].title, "Øst");
    }

    #[test]
    fn json_feed_is_parsed() {
        let items = parse_bytes(br#"{"version":"https://jsonfeed.org/version/1.1","title":"Wire","items":[{"id":"1","url":"/a","title":"A"}]}"#);

        assert_eq!(
            (items[0].source.as_str(), items[0].url.as_str()),
            ("Wire", "https://news.example/a")
        );
    }
}
