use std::collections::BTreeMap;

use anyhow::Result;
use chrono::{TimeDelta, Utc};
use crewgrid_dev::feed_server::FeedServer;
use serde::Deserialize;
use url::Url;

#[derive(Deserialize)]
struct Publication {
    title: String,
    /// Age in hours and title.
    headlines: Vec<(i64, String)>,
}

/// Serves the fictional publications as RSS on loopback and returns their addresses.
pub fn serve_news_feeds() -> Result<Vec<Url>> {
    let publications: BTreeMap<String, Publication> =
        toml::from_str(include_str!("../../data/news.toml"))?;
    let server = FeedServer::start()?;
    for (name, publication) in &publications {
        server.set_feed(name, render_rss(name, publication));
    }
    Ok(publications
        .keys()
        .map(|name| server.get_feed_url(name))
        .collect())
}

fn render_rss(name: &str, publication: &Publication) -> String {
    let mut items = String::new();
    for (index, (age_hours, title)) in publication.headlines.iter().enumerate() {
        let date = (Utc::now() - TimeDelta::hours(*age_hours)).to_rfc2822();
        items += &format!(
            "<item><title><![CDATA[{title}]]></title><pubDate>{date}</pubDate>\
             <link>https://{name}.example/articles/{index}</link></item>"
        );
    }
    format!(
        r#"<rss version="2.0"><channel><title><![CDATA[{}]]></title>{items}</channel></rss>"#,
        publication.title
    )
}
