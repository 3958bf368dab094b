use std::{
    future::{Ready, ready},
    net::{IpAddr, Ipv4Addr},
};

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header};
use ipnet::IpNet;

use super::{ApiError, ApiResult, get_state};

/// Extracts the caller's IP address. `X-Forwarded-For` counts only as far as `TRUSTED_PROXIES`
/// appended to it.
pub struct ClientAddress(pub IpAddr);

impl FromRequest for ClientAddress {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let peer_address = request
            .peer_addr()
            .map_or(Ipv4Addr::UNSPECIFIED.into(), |peer| peer.ip());
        let forwarded_addresses: Vec<&str> = request
            .headers()
            .get_all(header::X_FORWARDED_FOR)
            .flat_map(|value| value.to_str().unwrap_or_default().split(','))
            .collect();
        let trusted_proxies = &get_state(request).config.trusted_proxies;
        ready(Ok(Self(resolve_client_address(
            peer_address,
            &forwarded_addresses,
            trusted_proxies,
        ))))
    }
}

fn resolve_client_address(
    peer_address: IpAddr,
    forwarded_addresses: &[&str],
    trusted_proxies: &[IpNet],
) -> IpAddr {
    let mut address = peer_address.to_canonical();
    for forwarded_address in forwarded_addresses.iter().rev() {
        let is_trusted = trusted_proxies
            .iter()
            .any(|network| network.contains(&address));
        match forwarded_address.trim().parse() {
            Ok(previous_hop) if is_trusted => address = previous_hop,
            _ => break,
        }
    }
    address
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_from_peer(peer_address: &str, forwarded_addresses: &[&str]) -> String {
        let trusted_proxies = ["127.0.0.1/32".parse().unwrap()];
        resolve_client_address(
            peer_address.parse().unwrap(),
            forwarded_addresses,
            &trusted_proxies,
        )
        .to_string()
    }

    #[test]
    fn header_from_untrusted_peer_is_ignored() {
        assert_eq!(resolve_from_peer("127.0.0.2", &["127.0.0.3"]), "127.0.0.2");
    }

    #[test]
    fn only_the_address_appended_by_the_trusted_proxy_is_used() {
        assert_eq!(
            resolve_from_peer("127.0.0.1", &["127.0.0.4", " 127.0.0.3"]),
            "127.0.0.3"
        );
    }
}
