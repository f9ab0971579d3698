//! The rate limit key of a request that has no access token.

use std::net::{IpAddr, Ipv6Addr};

use axum::http::{HeaderMap, HeaderName, Request};
use tower_governor::GovernorError;
use tower_governor::key_extractor::{KeyExtractor, PeerIpKeyExtractor};

/// One IPv6 client can use any address of its /64 network.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// tower_governor's `SmartIpKeyExtractor` reads the first forwarded address, which the client sets.
#[derive(Clone)]
pub struct ClientAddressExtractor {
    pub trusted_header: Option<HeaderName>,
}

impl KeyExtractor for ClientAddressExtractor {
    type Key = IpAddr;

    fn extract<Body>(&self, request: &Request<Body>) -> Result<IpAddr, GovernorError> {
        let address = match self.find_forwarded_address(request.headers()) {
            Some(address) => address,
            None => PeerIpKeyExtractor.extract(request)?,
        };
        Ok(match address.to_canonical() {
            IpAddr::V6(address) => IpAddr::V6(address & IPV6_NETWORK_MASK),
            address => address,
        })
    }
}

impl ClientAddressExtractor {
    /// Returns the last address of the header, which is the one that the proxy appended.
    fn find_forwarded_address(&self, headers: &HeaderMap) -> Option<IpAddr> {
        let values = headers.get_all(self.trusted_header.as_ref()?);
        let addresses = String::from_utf8_lossy(values.iter().next_back()?.as_bytes());
        addresses.rsplit(',').next()?.trim().parse().ok()
    }
}

#[cfg(test)]
mod tests {
    use std::net::SocketAddr;

    use axum::extract::ConnectInfo;

    use super::*;

    const HEADER: HeaderName = HeaderName::from_static("x-forwarded-for");

    /// The peer of the request is 192.0.2.1.
    fn extract_key(trusted_header: Option<HeaderName>, forwarded_for: &str) -> String {
        let request = Request::builder()
            .extension(ConnectInfo(SocketAddr::from(([192, 0, 2, 1], 50000))))
            .header(HEADER, forwarded_for)
            .body(())
            .unwrap();
        let extractor = ClientAddressExtractor { trusted_header };
        extractor.extract(&request).unwrap().to_string()
    }

    #[test]
    fn untrusted_header_is_ignored() {
        assert_eq!(extract_key(None, "203.0.113.7"), "192.0.2.1");
    }

    #[test]
    fn key_is_last_address_of_trusted_header() {
        let key = extract_key(Some(HEADER), "198.51.100.9, 203.0.113.7");

        assert_eq!(key, "203.0.113.7");
    }

    #[test]
    fn malformed_header_is_ignored() {
        assert_eq!(extract_key(Some(HEADER), "unknown"), "192.0.2.1");
    }

    #[test]
    fn key_of_ipv6_address_is_its_network() {
        let key = extract_key(Some(HEADER), "2001:db8:1:2:3:4:5:6");

        assert_eq!(key, "2001:db8:1:2::");
    }

    #[test]
    fn key_of_mapped_ipv4_address_is_that_address() {
        let key = extract_key(Some(HEADER), "::ffff:203.0.113.7");

        assert_eq!(key, "203.0.113.7");
    }
}
